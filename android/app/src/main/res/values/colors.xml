<resources>
    <color name="brand">#007AFF</color>
    <color name="background">#F9F9FF</color>
</resources>
