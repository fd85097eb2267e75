<resources>
    <string name="app_name">Apto</string>
</resources>
