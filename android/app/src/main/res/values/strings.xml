<resources>
    <string name="app_name">Awwab</string>
    <string name="widget_next_prayer_name">Next prayer</string>
    <string name="widget_next_prayer_description">The next prayer and its time.</string>
    <string name="widget_day_times_name">Today’s prayers</string>
    <string name="widget_day_times_description">All of today’s times, with a tick for each prayer you log.</string>
    <string name="widget_open_title">Open Awwab</string>
    <string name="widget_open_message">to see your prayer times</string>
</resources>
