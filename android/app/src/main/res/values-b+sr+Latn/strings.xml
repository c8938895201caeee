<resources>
  <string name="widget_name">Najhitnije</string>
  <string name="widget_description">Najhitniji podsetnici i garancije, uz prečicu za novi unos.</string>
</resources>
