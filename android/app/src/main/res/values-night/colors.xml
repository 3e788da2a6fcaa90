<resources>
    <color name="background">#000000</color>
    <color name="primary">#4ADE80</color>
    <color name="splash_background">#0D4122</color>
</resources>
