parts: { uno: { type: uno, at: [0, 120] } }
