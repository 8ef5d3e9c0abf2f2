<shape xmlns:android="http://schemas.android.com/apk/res/android">
  <solid android:color="@color/timer_widget_surface" />
  <corners android:radius="24dp" />
</shape>
