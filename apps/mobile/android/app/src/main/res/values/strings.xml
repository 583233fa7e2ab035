<resources>
    <string name="app_name">Kithnote</string>
</resources>
