<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="16dp"
  android:height="16dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:fillColor="#F87171"
    android:pathData="M12,21.5C6,16.5 2,13 2,8.5A5.5,5.5 0,0 1,12 5.3A5.5,5.5 0,0 1,22 8.5C22,13 18,16.5 12,21.5Z" />
</vector>
