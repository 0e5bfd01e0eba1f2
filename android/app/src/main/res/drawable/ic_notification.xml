<!-- Made by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="66"
  android:viewportHeight="66">
  <group android:translateX="-15" android:translateY="-15">
    <path
      android:pathData="M22 54h52a26 23 0 0 1-52 0z"
      android:fillColor="#fff" />
    <path
      android:pathData="M35 45c-6-7 6-10 0-17M48 45c-8-10 8-15 0-25M61 45c-6-7 6-10 0-17"
      android:strokeColor="#c5faff"
      android:strokeWidth="5"
      android:strokeLineCap="round" />
  </group>
</vector>
