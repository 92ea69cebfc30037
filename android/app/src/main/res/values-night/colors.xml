<resources>
    <color name="ground">#101318</color>
</resources>
