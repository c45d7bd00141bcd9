<resources>
    <string name="app_name">أوّاب</string>
    <string name="widget_next_prayer_name">الصلاة القادمة</string>
    <string name="widget_next_prayer_description">الصلاة القادمة ووقتها.</string>
    <string name="widget_day_times_name">صلوات اليوم</string>
    <string name="widget_day_times_description">مواقيت اليوم كلها، مع علامة لكل صلاة مسجّلة.</string>
    <string name="widget_open_title">افتح أوّاب</string>
    <string name="widget_open_message">لعرض مواقيت الصلاة</string>
</resources>
