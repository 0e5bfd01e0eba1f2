<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
    <item name="colorAccent">@color/brand</item>
    <item name="android:windowBackground">@color/page</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:windowLightStatusBar">true</item>
    <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
    <!-- Our fields draw their own border. -->
    <item name="android:editTextBackground">@android:color/transparent</item>
    <item name="editTextBackground">@android:color/transparent</item>
  </style>

  <style name="LaunchTheme" parent="AppTheme">
    <item name="android:windowBackground">@drawable/launch_screen</item>
  </style>
</resources>
