/** The headers and names that only the core of another board has. */
const NAME_PATTERNS_BY_BOARD = {
  ESP8266: /^(ESP8266\w*\.h|D[0-8]|ICACHE_RAM_ATTR|analogWrite(Range|Freq))$/,
  ESP32:
    /^((ESP32|ESPAsync|ESPmDNS|esp_|esp32|freertos\/|driver\/|soc\/|BLE[A-Z2]|WiFi(Client|Multi|Udp|Manager|AP))\S*\.h|(WiFi|WebServer|HTTPClient|BluetoothSerial|Preferences|SPIFFS|LittleFS|AsyncTCP)\.h|ESP|WiFi|ledc[A-Z]\w+|touchRead|touchAttachInterrupt|dacWrite|hallRead|analogSet\w+|analogReadMilliVolts|esp_\w+|GPIO_NUM_\d+|IRAM_ATTR|RTC_DATA_ATTR|xTaskCreate\w*|vTaskDelay|hw_timer_t|TaskHandle_t)$/,
  Mega: /^(Serial[1-3]|A([89]|1[0-5])|(PORT|DDR)[AEFGHJKL]|(TCCR|OCR)[345][ABC]|(TCNT|TIMSK)[345])$/,
  Leonardo: /^(Keyboard|Mouse)\.h$/,
  'Uno R4': /^(WiFiS3|Arduino_LED_Matrix)\.h$/,
};

/** Returns the board for which a sketch with the unknown header or identifier `name` was written. */
export function findOtherBoard(name: string): string | undefined {
  return Object.entries(NAME_PATTERNS_BY_BOARD).find(([, pattern]) => pattern.test(name))?.[0];
}
