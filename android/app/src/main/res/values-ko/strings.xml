<!-- The Korean is model-written. -->
<resources>
  <string name="bookings_channel">예약</string>
</resources>
