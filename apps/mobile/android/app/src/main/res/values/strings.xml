<resources>
    <string name="app_name">Alaorden</string>
</resources>
