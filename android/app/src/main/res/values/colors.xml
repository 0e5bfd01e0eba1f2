<!-- The names and values of src/theme.js. -->
<resources>
  <color name="brand">#00726C</color>
  <color name="page">#FFFFFF</color>
</resources>
