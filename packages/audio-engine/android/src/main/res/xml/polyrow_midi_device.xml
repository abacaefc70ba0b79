<devices>
  <device name="Polyrow" manufacturer="Polyrow" product="Polyrow">
    <input-port name="Polyrow" />
    <output-port name="Polyrow" />
  </device>
</devices>
