<resources>
  <string name="polyrow_playback_channel">Playback</string>
  <string name="polyrow_playback_title">Polyrow is playing</string>
  <string name="polyrow_playback_stop">Stop</string>
  <string name="polyrow_midi_pairing_title">Looking for Bluetooth MIDI devices…</string>
  <string name="polyrow_midi_scan_failure_title">The search failed. Try again in a minute.</string>
</resources>
