<resources>
    <string name="app_name">Mascate</string>
</resources>
