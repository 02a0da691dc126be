<resources>
    <string name="app_name">Foyer</string>
    <string name="daily_pick_widget_name">Tonight’s pick</string>
    <string name="daily_pick_widget_description">One film or series to watch, new every day.</string>
</resources>
