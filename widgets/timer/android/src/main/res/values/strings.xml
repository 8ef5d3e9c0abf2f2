<!-- Only the text that is needed before the first snapshot. -->
<resources>
  <string name="timer_widget_label">Timer</string>
  <string name="timer_widget_description">Your running time, with a button to clock in or out.</string>
  <string name="timer_widget_no_data">Open Shift Planner to update</string>
</resources>
