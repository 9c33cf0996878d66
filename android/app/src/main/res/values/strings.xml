<resources>
    <string name="app_name">Ringfence</string>

    <string name="channel_incoming">Incoming calls</string>
    <string name="channel_ongoing">Ongoing calls</string>
    <string name="channel_rejected">Rejected calls</string>

    <string name="answer">Answer</string>
    <string name="decline">Decline</string>
    <string name="hang_up">Hang up</string>

    <string name="conference_call">Conference call</string>
    <string name="private_number">Private number</string>
    <string name="voicemail">Voicemail</string>

    <string name="status_selecting_sim">Choose a SIM</string>
    <string name="status_dialing">Calling…</string>
    <string name="status_ringing">Incoming call</string>
    <string name="status_bypassed">Called again within 3 minutes</string>
    <string name="status_active">Ongoing call</string>
    <string name="status_holding">On hold</string>
    <string name="status_disconnected">Call ended</string>

    <string name="rejected_call">Rejected call</string>
    <string name="rejected_by_profile">Call rejected by %1$s</string>
</resources>
