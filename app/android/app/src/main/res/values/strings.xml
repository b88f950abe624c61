<resources>
    <string name="app_name">Remote Rehab</string>
</resources>
