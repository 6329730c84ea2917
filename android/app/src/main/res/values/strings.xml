<resources>
    <string name="app_name">Sparkfold</string>
</resources>
