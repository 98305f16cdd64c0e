import { describe } from 'vitest';
import { defineAccountTests } from './contract/accounts';
import { defineContentTests } from './contract/content';
import { defineIsolationTests } from './contract/isolation';
import { defineRecordTests } from './contract/records';
import { defineValidationTests } from './contract/validation';
import { describeEachServer } from './support/server-kinds';

describeEachServer((server) => {
  describe('accounts', () => defineAccountTests(server));
  describe('records', () => defineRecordTests(server));
  describe('validation', () => defineValidationTests(server));
  describe('isolation', () => defineIsolationTests(server));
  describe('content', () => defineContentTests(server));
});
