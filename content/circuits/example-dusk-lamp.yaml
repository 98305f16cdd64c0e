from: night-light
blocks: |
  loop:
    print(analogRead(A0))
    analogWrite(9, map(analogRead(A0), 0, 1023, 255, 0))
    wait(200)
