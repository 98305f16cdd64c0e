from: button-and-led
remove: [led, r1]
parts: { button: { at: [220, 50] } }
