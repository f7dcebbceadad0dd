<resources>
    <color name="accent">#274dd3</color>
    <color name="screen">#f8f8fa</color>
</resources>
