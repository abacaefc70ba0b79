<resources>
  <string name="polyrow_playback_channel">Playback</string>
  <string name="polyrow_playback_title">Polyrow is playing</string>
  <string name="polyrow_playback_stop">Stop</string>
  <string name="polyrow_midi_pairing_title">Looking for Bluetooth MIDI devices…</string>
</resources>
