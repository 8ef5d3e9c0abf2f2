<resources>
  <color name="timer_widget_surface">#1F2145</color>
</resources>
