<resources>
  <color name="navy">#112552</color>
  <color name="navy_light">#1E406B</color>
  <color name="gold">#C37B1E</color>
</resources>
