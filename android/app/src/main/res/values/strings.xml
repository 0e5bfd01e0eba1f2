<resources>
  <string name="app_name" translatable="false">Ongi</string>
  <string name="bookings_channel">Bookings</string>
</resources>
