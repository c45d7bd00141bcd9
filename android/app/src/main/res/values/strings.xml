<resources>
    <string name="app_name">Awwab</string>
</resources>
