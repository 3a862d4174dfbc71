import { expect, test } from 'vitest';
import { readServerAddress } from './server-address';

test.each([
  [' Plan.Example.com ', 'https://plan.example.com'],
  ['plan.example.com:8443/', 'https://plan.example.com:8443'],
  ['https://plan.example.com/invite#secret', 'https://plan.example.com'],
  ['http://192.168.1.20:4280', 'http://192.168.1.20:4280'],
  ['http://localhost:4280', 'http://localhost:4280'],
])('%j is the server %s', (typed, url) => expect(readServerAddress(typed)).toEqual({ url }));

test.each([
  ['', 'malformed'],
  ['my server', 'malformed'],
  ['ann@example.com', 'malformed'],
  ['ftp://example.com', 'malformed'],
  ['http://plan.example.com', 'insecure'],
  ['http://192.168.1.20.example.com', 'insecure'],
  ['http://172.32.0.1', 'insecure'],
])('%j is refused as %s', (typed, problem) => expect(readServerAddress(typed)).toEqual({ problem }));
