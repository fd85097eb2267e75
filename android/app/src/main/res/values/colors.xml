<resources>
    <color name="bootsplash_background">#0D112B</color>
    <color name="launcher_background">#1A2151</color>
</resources>
