<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <application>
    <service android:name="shiftplanner.bridge.CommandListenerService" android:exported="true">
      <intent-filter>
        <action android:name="com.google.android.gms.wearable.DATA_CHANGED" />
        <data android:scheme="wear" android:host="*" android:pathPrefix="/commands/" />
      </intent-filter>
    </service>
  </application>
</manifest>
