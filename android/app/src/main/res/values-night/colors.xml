<resources>
    <color name="accent">#F4A585</color>
</resources>
