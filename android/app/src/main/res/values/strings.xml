<resources>
    <string name="app_name">Weftline</string>
</resources>
