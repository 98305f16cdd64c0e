from: temperature-sensor
blocks: |
  loop:
    print(map(analogRead(A0), 0, 1023, -50, 450))
    wait(500)
