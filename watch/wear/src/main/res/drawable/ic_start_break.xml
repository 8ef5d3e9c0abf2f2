<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  <path android:strokeColor="#000000" android:strokeWidth="2" android:strokeLineJoin="round"
    android:pathData="M5,4h15v5h-3M17,4v9a3,3 0,0 1,-3 3h-6a3,3 0,0 1,-3 -3v-9M3,20h16" />
</vector>
