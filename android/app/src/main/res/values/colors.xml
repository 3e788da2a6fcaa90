<resources>
    <color name="background">#F3F4F6</color>
    <color name="primary">#15803D</color>
    <color name="splash_background">#156A35</color>
</resources>
