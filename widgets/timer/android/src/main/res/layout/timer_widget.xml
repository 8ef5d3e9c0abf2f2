<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@android:id/background"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:background="@drawable/timer_widget_background"
  android:orientation="vertical"
  android:padding="14dp">

  <TextView
    android:id="@+id/timer_widget_title"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:ellipsize="end"
    android:maxLines="1"
    android:text="@string/timer_widget_label"
    android:textColor="@color/timer_widget_text_secondary"
    android:textSize="13sp"
    android:textStyle="bold" />

  <LinearLayout
    android:layout_width="match_parent"
    android:layout_height="0dp"
    android:layout_weight="1"
    android:gravity="center_vertical"
    android:orientation="vertical">

    <Chronometer
      android:id="@+id/timer_widget_chronometer"
      android:layout_width="match_parent"
      android:layout_height="36dp"
      android:autoSizeMaxTextSize="30sp"
      android:autoSizeTextType="uniform"
      android:fontFeatureSettings="tnum"
      android:maxLines="1"
      android:textColor="@android:color/white"
      android:textSize="26sp"
      android:textStyle="bold"
      android:visibility="gone" />

    <TextView
      android:id="@+id/timer_widget_message"
      android:layout_width="match_parent"
      android:layout_height="wrap_content"
      android:ellipsize="end"
      android:maxLines="3"
      android:text="@string/timer_widget_no_data"
      android:textColor="@color/timer_widget_text_secondary"
      android:textSize="13sp" />
  </LinearLayout>

  <TextView
    android:id="@+id/timer_widget_button"
    android:layout_width="match_parent"
    android:layout_height="44dp"
    android:background="@drawable/timer_widget_button"
    android:gravity="center"
    android:maxLines="1"
    android:textColor="@color/timer_widget_surface"
    android:textSize="14sp"
    android:textStyle="bold"
    android:visibility="gone" />
</LinearLayout>
