<resources>
    <color name="background">#000009</color>
    <color name="accent">#CFA0FF</color>
    <color name="panel">#1A1A22</color>
</resources>
