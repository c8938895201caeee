<resources>
  <string name="app_name" translatable="false">Navreme</string>
  <string name="widget_name">Most urgent</string>
  <string name="widget_description">Your most urgent reminders and warranties, and a shortcut to add one.</string>
  <!-- expo-sharing announces shared text with a link in this scheme. -->
  <string name="share_into_scheme" translatable="false">navreme</string>
</resources>
