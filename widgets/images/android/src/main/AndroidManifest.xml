<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <!-- Makes every launcher visible, so that resolveActivity chooses among all of them. -->
  <queries>
    <intent>
      <action android:name="android.intent.action.MAIN" />
      <category android:name="android.intent.category.HOME" />
    </intent>
  </queries>

  <application>
    <!-- Exported, because the launcher opens the URIs itself and holds no grant for them. -->
    <provider
      android:name="shiftplanner.images.WidgetImageProvider"
      android:authorities="${applicationId}.rnwidget.imageprovider"
      android:exported="true" />
  </application>
</manifest>
