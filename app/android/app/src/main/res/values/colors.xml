<resources>
    <color name="primary">#0077C8</color>
</resources>
