<resources>
    <color name="background">#10131C</color>
</resources>
