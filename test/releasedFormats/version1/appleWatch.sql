PRAGMA user_version = 1;
CREATE TABLE appliedMessages (subjectId TEXT PRIMARY KEY, queuedAtMs INTEGER NOT NULL);
INSERT INTO "appliedMessages" VALUES('settings.update',1799478000000);
INSERT INTO "appliedMessages" VALUES('ridge',1799478000001);
CREATE TABLE heartRateBlocks (
  id INTEGER PRIMARY KEY,
  sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
  readingsJson TEXT NOT NULL
);
INSERT INTO "heartRateBlocks" VALUES(1,'id-3','[{"bpm":120,"timeMs":1799478000000}]');
INSERT INTO "heartRateBlocks" VALUES(2,'id-3','[{"bpm":130,"timeMs":1799478030000}]');
INSERT INTO "heartRateBlocks" VALUES(3,'id-3','[{"bpm":140,"timeMs":1799478060000}]');
INSERT INTO "heartRateBlocks" VALUES(4,'id-3','[{"bpm":150,"timeMs":1799478090000}]');
INSERT INTO "heartRateBlocks" VALUES(5,'id-5','[{"bpm":120,"timeMs":1799481600000}]');
INSERT INTO "heartRateBlocks" VALUES(6,'id-5','[{"bpm":130,"timeMs":1799481630000}]');
INSERT INTO "heartRateBlocks" VALUES(7,'id-5','[{"bpm":140,"timeMs":1799481660000}]');
CREATE TABLE outbox (
  subjectId TEXT PRIMARY KEY,
  type TEXT NOT NULL,
  messageId TEXT NOT NULL UNIQUE,
  queuedAtMs INTEGER NOT NULL
);
INSERT INTO "outbox" VALUES('watch.hello','watch.hello','id-2',1799478000000);
INSERT INTO "outbox" VALUES('id-3','session.transfer','id-4',1799478090000);
CREATE TABLE properties (name TEXT PRIMARY KEY, valueJson TEXT NOT NULL);
INSERT INTO "properties" VALUES('watchInstallationId','"id-1"');
INSERT INTO "properties" VALUES('settings','{"diagnosticsEnabled":false,"unit":"mi"}');
INSERT INTO "properties" VALUES('lastQueuedAtMs','1799478090000');
CREATE TABLE routeCopies (
  sessionId TEXT PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE,
  watchRouteJson TEXT NOT NULL
);
INSERT INTO "routeCopies" VALUES('id-3','{"bestProgressProfile":[0,45,80],"route":{"createdAt":"2027-01-01T08:00:00.000Z","id":"ridge","loop":false,"name":"Río Ridge","points":[{"elevationM":800,"emoji":null,"id":"start","kind":"checkpoint","label":null,"lat":46.5,"lng":7.25,"order":0},{"elevationM":805.5,"emoji":null,"id":"bridge","kind":"checkpoint","label":"Bridge","lat":46.501,"lng":7.25,"order":1},{"elevationM":null,"emoji":null,"id":"bend","kind":"waypoint","label":null,"lat":46.502,"lng":7.25,"order":2},{"elevationM":812,"emoji":null,"id":"end","kind":"checkpoint","label":null,"lat":46.503,"lng":7.25,"order":3},{"elevationM":null,"emoji":"💧","id":"fountain","kind":"marker","label":"Fountain","lat":46.5025,"lng":7.2501,"order":4}],"syncedToWatchAt":null,"tags":["Trail"],"totalDistanceM":333.58,"updatedAt":"2027-01-03T08:00:00.000Z"}}');
INSERT INTO "routeCopies" VALUES('id-5','{"bestProgressProfile":[0,45,80],"route":{"createdAt":"2027-01-01T08:00:00.000Z","id":"ridge","loop":false,"name":"Río Ridge","points":[{"elevationM":800,"emoji":null,"id":"start","kind":"checkpoint","label":null,"lat":46.5,"lng":7.25,"order":0},{"elevationM":805.5,"emoji":null,"id":"bridge","kind":"checkpoint","label":"Bridge","lat":46.501,"lng":7.25,"order":1},{"elevationM":null,"emoji":null,"id":"bend","kind":"waypoint","label":null,"lat":46.502,"lng":7.25,"order":2},{"elevationM":812,"emoji":null,"id":"end","kind":"checkpoint","label":null,"lat":46.503,"lng":7.25,"order":3},{"elevationM":null,"emoji":"💧","id":"fountain","kind":"marker","label":"Fountain","lat":46.5025,"lng":7.2501,"order":4}],"syncedToWatchAt":null,"tags":["Trail"],"totalDistanceM":333.58,"updatedAt":"2027-01-03T08:00:00.000Z"}}');
CREATE TABLE routes (
  id TEXT PRIMARY KEY,
  normalizedName TEXT NOT NULL,
  summaryJson TEXT NOT NULL,
  watchRouteJson TEXT NOT NULL
);
INSERT INTO "routes" VALUES('ridge','rio ridge','{"id":"ridge","name":"Río Ridge","outline":[{"x":0.5,"y":1},{"x":0.5,"y":0.67},{"x":0.5,"y":0.33},{"x":0.5,"y":0}],"totalDistanceM":333.58}','{"bestProgressProfile":[0,45,80],"route":{"createdAt":"2027-01-01T08:00:00.000Z","id":"ridge","loop":false,"name":"Río Ridge","points":[{"elevationM":800,"emoji":null,"id":"start","kind":"checkpoint","label":null,"lat":46.5,"lng":7.25,"order":0},{"elevationM":805.5,"emoji":null,"id":"bridge","kind":"checkpoint","label":"Bridge","lat":46.501,"lng":7.25,"order":1},{"elevationM":null,"emoji":null,"id":"bend","kind":"waypoint","label":null,"lat":46.502,"lng":7.25,"order":2},{"elevationM":812,"emoji":null,"id":"end","kind":"checkpoint","label":null,"lat":46.503,"lng":7.25,"order":3},{"elevationM":null,"emoji":"💧","id":"fountain","kind":"marker","label":"Fountain","lat":46.5025,"lng":7.2501,"order":4}],"syncedToWatchAt":null,"tags":["Trail"],"totalDistanceM":333.58,"updatedAt":"2027-01-03T08:00:00.000Z"}}');
CREATE TABLE sessionStates (
  sessionId TEXT PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE,
  stateJson TEXT NOT NULL
);
INSERT INTO "sessionStates" VALUES('id-5','{"guidance":{"attempt":{"join":{"movingTimeS":0,"progressDistanceM":0,"recordedDistanceM":0},"lastCheckpoint":{"movingTimeS":30,"pointIndex":1},"nextMarkerIndex":0,"nextPointIndex":3,"nextTurnIndex":0,"reachedPointCount":3,"timing":{"checkpointSplits":[],"departure":{"movingTimeS":0,"progressDistanceM":0,"recordedDistanceM":0},"furthest":{"movingTimeS":60,"progressDistanceM":222.38985328938924,"recordedDistanceM":222.38985328938924},"hasSkipped":false,"lowestDistanceM":0,"progressProfile":[],"splitDistanceM":111.19492664429958}},"movement":{"courseDeg":0,"fix":{"movingTimeS":60,"position":{"lat":46.502,"lng":7.25},"recordedDistanceM":222.38985328938924},"recentPositions":[{"lat":46.502,"lng":7.25},{"lat":46.501,"lng":7.25}],"stepDistanceM":111.19492664508967,"stepDurationS":30},"tracking":{"isWrongWay":false,"matchRecordedDistanceM":222.38985328938924,"progressDistanceM":222.38985328938924,"status":"matched"}},"recording":{"heartRateTotals":{"bpmSum":390,"maxBpm":140,"minBpm":120,"readingCount":3},"lastReading":{"bpm":140,"timeMs":1799481660000},"status":"recording","timer":{"closedSpans":[],"currentTimeMs":1799481662000,"movingTimeMs":62000,"runningSinceMs":1799481600000,"startTimeMs":1799481600000},"track":{"distanceM":222.38985328938924,"isSegmentOpen":true,"lastFix":{"accuracyM":12,"position":{"lat":46.502,"lng":7.25},"timeMs":1799481660000},"outlierFixes":[],"segmentCount":1}},"sessionId":"id-5","utcOffsetMinutes":0}');
CREATE TABLE sessions (id TEXT PRIMARY KEY, status TEXT, sessionJson TEXT);
INSERT INTO "sessions" VALUES('id-3','completed','{"avgHr":135,"checkpointSplits":[{"distanceM":111.19492664429958,"durationS":30,"pointId":"bridge"},{"distanceM":222.38985328938924,"durationS":60,"pointId":"end"}],"distanceM":333.5847799336888,"endAt":"2027-01-09T07:01:30.000Z","id":"id-3","maxHr":150,"minHr":120,"movingDurationS":90,"pointsReached":4,"progressProfile":[0,6.4,12.9,19.3,25.7,32.1,38.6,45,51.4,57.9,64.3,70.7,77.1,83.6,90],"routeDurationS":90,"routeId":"ridge","routeVersion":"2027-01-03T08:00:00.000Z","source":"watch","startAt":"2027-01-09T07:00:00.000Z","status":"completed","utcOffsetMinutes":0}');
INSERT INTO "sessions" VALUES('id-5',NULL,NULL);
CREATE TABLE timingHistories (
  sessionId TEXT PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE,
  historiesJson TEXT NOT NULL
);
INSERT INTO "timingHistories" VALUES('id-5','{"abandonedAttempt":{"checkpointSplits":[],"progressProfile":[]},"attempt":{"checkpointSplits":[{"distanceM":111.19492664429958,"durationS":30,"pointId":"bridge"}],"progressProfile":[0,6.4,12.9,19.3,25.7,32.1,38.6,45,51.4,57.9]}}');
CREATE TABLE trackBlocks (
  id INTEGER PRIMARY KEY,
  sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
  columnsJson TEXT NOT NULL
);
INSERT INTO "trackBlocks" VALUES(1,'id-3','{"accuracyM":[5],"elevationDm":[8000],"hr":[null],"latE7":[465000000],"lngE7":[72500000],"segmentRuns":[{"pointCount":1,"segmentIndex":0}],"timeDriftMs":[1799478000000]}');
INSERT INTO "trackBlocks" VALUES(2,'id-3','{"accuracyM":[4],"elevationDm":[8055],"hr":[null],"latE7":[465010000],"lngE7":[72500000],"segmentRuns":[{"pointCount":1,"segmentIndex":0}],"timeDriftMs":[1799478030000]}');
INSERT INTO "trackBlocks" VALUES(3,'id-3','{"accuracyM":[12],"elevationDm":[null],"hr":[null],"latE7":[465020000],"lngE7":[72500000],"segmentRuns":[{"pointCount":1,"segmentIndex":0}],"timeDriftMs":[1799478060000]}');
INSERT INTO "trackBlocks" VALUES(4,'id-3','{"accuracyM":[5],"elevationDm":[8120],"hr":[null],"latE7":[465030000],"lngE7":[72500000],"segmentRuns":[{"pointCount":1,"segmentIndex":0}],"timeDriftMs":[1799478090000]}');
INSERT INTO "trackBlocks" VALUES(5,'id-5','{"accuracyM":[5],"elevationDm":[8000],"hr":[null],"latE7":[465000000],"lngE7":[72500000],"segmentRuns":[{"pointCount":1,"segmentIndex":0}],"timeDriftMs":[1799481600000]}');
INSERT INTO "trackBlocks" VALUES(6,'id-5','{"accuracyM":[4],"elevationDm":[8055],"hr":[null],"latE7":[465010000],"lngE7":[72500000],"segmentRuns":[{"pointCount":1,"segmentIndex":0}],"timeDriftMs":[1799481630000]}');
INSERT INTO "trackBlocks" VALUES(7,'id-5','{"accuracyM":[12],"elevationDm":[null],"hr":[null],"latE7":[465020000],"lngE7":[72500000],"segmentRuns":[{"pointCount":1,"segmentIndex":0}],"timeDriftMs":[1799481660000]}');
CREATE INDEX trackBlocksBySession ON trackBlocks (sessionId);
CREATE INDEX heartRateBlocksBySession ON heartRateBlocks (sessionId);
