<resources>
    <color name="ground">#F2F4F6</color>
    <color name="icon_background">#0B57B8</color>
</resources>
