<resources>
    <color name="accent">#A8412B</color>
    <color name="ic_launcher_background">#A8412B</color>
    <color name="launch_background">#FBF6EC</color>
</resources>
