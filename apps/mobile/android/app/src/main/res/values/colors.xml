<resources>
    <color name="background">#F8FAFC</color>
    <color name="launch_icon_background">#0F766E</color>
    <color name="primary">#0F766E</color>
</resources>
