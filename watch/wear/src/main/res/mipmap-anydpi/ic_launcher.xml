<!-- The mark of dev/scripts/generateAppIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp" android:height="48dp" android:viewportWidth="1024" android:viewportHeight="1024">
  <group android:translateX="512" android:translateY="512">
    <path android:fillColor="#191A3C" android:pathData="M-512,0a512,512 0,1 1,1024 0a512,512 0,1 1,-1024 0" />
    <path android:strokeColor="#42466B" android:strokeWidth="92" android:strokeLineCap="round"
      android:pathData="M-219,239A310,310 0,1 1,219 239" />
    <path android:strokeColor="#4ADE9F" android:strokeWidth="92" android:strokeLineCap="round"
      android:trimPathEnd="0.74" android:pathData="M-219,239A310,310 0,1 1,219 239" />
    <path android:strokeColor="#FFFFFF" android:strokeWidth="76" android:strokeLineCap="round"
      android:strokeLineJoin="round" android:pathData="M-112,12L-24,100L124,-72" />
  </group>
</vector>
