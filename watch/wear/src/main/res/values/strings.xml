<!-- Only the text that is needed without a readable snapshot. The snapshot supplies the rest. -->
<resources>
  <string name="app_name">Shift Planner</string>
  <string name="no_data">Open Shift Planner on your phone to get started.</string>
  <string name="update_required">Update Shift Planner on your phone and your watch.</string>
  <string name="tap_failed">That wasn’t saved. Try again.</string>
</resources>
