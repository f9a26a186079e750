import failOnConsole from 'jest-fail-on-console';

// A library often reports with only a warning that it will draw something wrongly on a phone.
failOnConsole();
