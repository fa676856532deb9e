PRAGMA user_version = 1;
CREATE TABLE appliedMessages (subjectId TEXT PRIMARY KEY, queuedAt TEXT NOT NULL);
INSERT INTO "appliedMessages" VALUES('settings.update','2027-01-09T07:00:00.000Z');
INSERT INTO "appliedMessages" VALUES('ridge','2027-01-09T07:00:00.001Z');
CREATE TABLE heartRateBlocks (
    id INTEGER PRIMARY KEY,
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    readingsJson TEXT NOT NULL
  );
INSERT INTO "heartRateBlocks" VALUES(1,'00000000-0000-4000-8000-000000000006','[{"timeMs":1799478000000,"bpm":120}]');
INSERT INTO "heartRateBlocks" VALUES(2,'00000000-0000-4000-8000-000000000006','[{"timeMs":1799478030000,"bpm":130}]');
INSERT INTO "heartRateBlocks" VALUES(3,'00000000-0000-4000-8000-000000000006','[{"timeMs":1799478060000,"bpm":140}]');
INSERT INTO "heartRateBlocks" VALUES(4,'00000000-0000-4000-8000-000000000006','[{"timeMs":1799478090000,"bpm":150}]');
INSERT INTO "heartRateBlocks" VALUES(5,'00000000-0000-4000-8000-000000000008','[{"timeMs":1799481600000,"bpm":120}]');
INSERT INTO "heartRateBlocks" VALUES(6,'00000000-0000-4000-8000-000000000008','[{"timeMs":1799481630000,"bpm":130}]');
INSERT INTO "heartRateBlocks" VALUES(7,'00000000-0000-4000-8000-000000000008','[{"timeMs":1799481660000,"bpm":140},{"timeMs":1799481664000,"bpm":140}]');
CREATE TABLE outbox (
  subjectId TEXT PRIMARY KEY,
  type TEXT NOT NULL,
  messageId TEXT NOT NULL UNIQUE,
  queuedAt TEXT NOT NULL
);
INSERT INTO "outbox" VALUES('00000000-0000-4000-8000-000000000006','session.transfer','00000000-0000-4000-8000-000000000007','2027-01-09T07:01:30.000Z');
CREATE TABLE properties (name TEXT PRIMARY KEY, valueJson TEXT NOT NULL);
INSERT INTO "properties" VALUES('watchInstallationId','"00000000-0000-4000-8000-000000000001"');
INSERT INTO "properties" VALUES('settings','{"unit":"mi","themePreference":"system","diagnosticsEnabled":false,"lastMapRegion":null}');
INSERT INTO "properties" VALUES('lastQueuedAtMs','1799478090000');
CREATE TABLE routeCopies (
    sessionId TEXT PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE,
    watchRouteJson TEXT NOT NULL
  );
INSERT INTO "routeCopies" VALUES('00000000-0000-4000-8000-000000000006','{"route":{"id":"ridge","name":"Río Ridge","tags":["Trail"],"points":[{"id":"start","order":0,"kind":"checkpoint","lat":46.5,"lng":7.25,"emoji":null,"label":null,"elevationM":800},{"id":"bridge","order":1,"kind":"checkpoint","lat":46.501,"lng":7.25,"emoji":null,"label":"Bridge","elevationM":805.5},{"id":"bend","order":2,"kind":"waypoint","lat":46.502,"lng":7.25,"emoji":null,"label":null,"elevationM":null},{"id":"end","order":3,"kind":"checkpoint","lat":46.503,"lng":7.25,"emoji":null,"label":null,"elevationM":812},{"id":"fountain","order":4,"kind":"marker","lat":46.5025,"lng":7.2501,"emoji":"💧","label":"Fountain","elevationM":null}],"loop":false,"totalDistanceM":333.58,"createdAt":"2027-01-01T08:00:00.000Z","updatedAt":"2027-01-03T08:00:00.000Z","syncedToWatchAt":null},"bestProgressProfile":[0,45,80]}');
INSERT INTO "routeCopies" VALUES('00000000-0000-4000-8000-000000000008','{"route":{"id":"ridge","name":"Río Ridge","tags":["Trail"],"points":[{"id":"start","order":0,"kind":"checkpoint","lat":46.5,"lng":7.25,"emoji":null,"label":null,"elevationM":800},{"id":"bridge","order":1,"kind":"checkpoint","lat":46.501,"lng":7.25,"emoji":null,"label":"Bridge","elevationM":805.5},{"id":"bend","order":2,"kind":"waypoint","lat":46.502,"lng":7.25,"emoji":null,"label":null,"elevationM":null},{"id":"end","order":3,"kind":"checkpoint","lat":46.503,"lng":7.25,"emoji":null,"label":null,"elevationM":812},{"id":"fountain","order":4,"kind":"marker","lat":46.5025,"lng":7.2501,"emoji":"💧","label":"Fountain","elevationM":null}],"loop":false,"totalDistanceM":333.58,"createdAt":"2027-01-01T08:00:00.000Z","updatedAt":"2027-01-03T08:00:00.000Z","syncedToWatchAt":null},"bestProgressProfile":[0,45,80]}');
CREATE TABLE routes (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    normalizedName TEXT NOT NULL,
    totalDistanceM REAL NOT NULL,
    outlineJson TEXT NOT NULL,
    bestProgressProfileJson TEXT NOT NULL,
    routeJson TEXT NOT NULL
  );
INSERT INTO "routes" VALUES('ridge','Río Ridge','rio ridge',333.58,'[{"x":50,"y":100},{"x":50,"y":0}]','[0,45,80]','{"id":"ridge","name":"Río Ridge","tags":["Trail"],"points":[{"id":"start","order":0,"kind":"checkpoint","lat":46.5,"lng":7.25,"emoji":null,"label":null,"elevationM":800},{"id":"bridge","order":1,"kind":"checkpoint","lat":46.501,"lng":7.25,"emoji":null,"label":"Bridge","elevationM":805.5},{"id":"bend","order":2,"kind":"waypoint","lat":46.502,"lng":7.25,"emoji":null,"label":null,"elevationM":null},{"id":"end","order":3,"kind":"checkpoint","lat":46.503,"lng":7.25,"emoji":null,"label":null,"elevationM":812},{"id":"fountain","order":4,"kind":"marker","lat":46.5025,"lng":7.2501,"emoji":"💧","label":"Fountain","elevationM":null}],"loop":false,"totalDistanceM":333.58,"createdAt":"2027-01-01T08:00:00.000Z","updatedAt":"2027-01-03T08:00:00.000Z","syncedToWatchAt":null}');
CREATE TABLE sessionStates (
    sessionId TEXT PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE,
    stateJson TEXT NOT NULL
  );
INSERT INTO "sessionStates" VALUES('00000000-0000-4000-8000-000000000008','{"sessionId":"00000000-0000-4000-8000-000000000008","utcOffsetMinutes":0,"recording":{"status":"recording","timer":{"startTimeMs":1799481600000,"currentTimeMs":1799481664000,"movingTimeMs":64000,"runningSinceMs":1799481600000,"closedSpans":[]},"track":{"distanceM":222.38985328938924,"segmentCount":1,"isSegmentOpen":true,"lastFix":{"type":"fix","lat":46.502,"lng":7.25,"elevationM":null,"accuracyM":12,"timeMs":1799481660000},"outlierFixes":[]},"heartRateTotals":{"readingCount":4,"bpmSum":530,"minBpm":120,"maxBpm":140},"lastReading":{"timeMs":1799481664000,"bpm":140}},"guidance":{"movement":{"fix":{"lat":46.502,"lng":7.25,"movingTimeS":60,"recordedDistanceM":222.38985328938924},"stepDistanceM":111.19492664508967,"stepDurationS":30,"courseDeg":0,"recentPositions":[{"lat":46.502,"lng":7.25},{"lat":46.501,"lng":7.25}]},"tracking":{"status":"matched","progressDistanceM":222.38985328938924,"matchRecordedDistanceM":222.38985328938924,"isWrongWay":false,"backtrack":null,"candidate":null},"deviation":null,"attempt":{"join":{"progressDistanceM":0,"movingTimeS":0,"recordedDistanceM":0},"nextPointIndex":3,"nextTurnIndex":0,"nextMarkerIndex":0,"reachedPointCount":3,"lastCheckpoint":{"pointIndex":1,"movingTimeS":30},"finishTimeS":null,"timing":{"lowestDistanceM":0,"departure":{"progressDistanceM":0,"movingTimeS":0,"recordedDistanceM":0},"furthest":{"progressDistanceM":222.38985328938924,"movingTimeS":60,"recordedDistanceM":222.38985328938924},"hasSkipped":false,"progressProfile":[],"checkpointSplits":[],"splitDistanceM":111.19492664429958}},"abandonedAttempt":null}}');
CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    status TEXT,
    sessionJson TEXT
  );
INSERT INTO "sessions" VALUES('00000000-0000-4000-8000-000000000006','completed','{"id":"00000000-0000-4000-8000-000000000006","routeId":"ridge","routeVersion":"2027-01-03T08:00:00.000Z","startAt":"2027-01-09T07:00:00.000Z","endAt":"2027-01-09T07:01:30.000Z","utcOffsetMinutes":0,"movingDurationS":90,"distanceM":333.5847799336888,"avgHr":135,"minHr":120,"maxHr":150,"pointsReached":4,"routeDurationS":90,"checkpointSplits":[{"pointId":"bridge","distanceM":111.19492664429958,"durationS":30},{"pointId":"end","distanceM":222.38985328938924,"durationS":60}],"progressProfile":[0,6.4,12.9,19.3,25.7,32.1,38.6,45,51.4,57.9,64.3,70.7,77.1,83.6,90],"status":"completed","source":"watch"}');
INSERT INTO "sessions" VALUES('00000000-0000-4000-8000-000000000008',NULL,NULL);
CREATE TABLE timingHistories (
    sessionId TEXT PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE,
    historiesJson TEXT NOT NULL
  );
INSERT INTO "timingHistories" VALUES('00000000-0000-4000-8000-000000000008','{"attempt":{"checkpointSplits":[{"pointId":"bridge","distanceM":111.19492664429958,"durationS":30}],"progressProfile":[0,6.4,12.9,19.3,25.7,32.1,38.6,45,51.4,57.9]},"abandonedAttempt":{"checkpointSplits":[],"progressProfile":[]}}');
CREATE TABLE trackBlocks (
    id INTEGER PRIMARY KEY,
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    columnsJson TEXT NOT NULL
  );
INSERT INTO "trackBlocks" VALUES(1,'00000000-0000-4000-8000-000000000006','{"timeDriftMs":[1799478000000],"latE7":[465000000],"lngE7":[72500000],"elevationDm":[8000],"accuracyM":[5],"hr":[null],"segmentRuns":[{"segmentIndex":0,"pointCount":1}]}');
INSERT INTO "trackBlocks" VALUES(2,'00000000-0000-4000-8000-000000000006','{"timeDriftMs":[1799478030000],"latE7":[465010000],"lngE7":[72500000],"elevationDm":[8055],"accuracyM":[4],"hr":[null],"segmentRuns":[{"segmentIndex":0,"pointCount":1}]}');
INSERT INTO "trackBlocks" VALUES(3,'00000000-0000-4000-8000-000000000006','{"timeDriftMs":[1799478060000],"latE7":[465020000],"lngE7":[72500000],"elevationDm":[null],"accuracyM":[12],"hr":[null],"segmentRuns":[{"segmentIndex":0,"pointCount":1}]}');
INSERT INTO "trackBlocks" VALUES(4,'00000000-0000-4000-8000-000000000006','{"timeDriftMs":[1799478090000],"latE7":[465030000],"lngE7":[72500000],"elevationDm":[8120],"accuracyM":[5],"hr":[null],"segmentRuns":[{"segmentIndex":0,"pointCount":1}]}');
INSERT INTO "trackBlocks" VALUES(5,'00000000-0000-4000-8000-000000000008','{"timeDriftMs":[1799481600000],"latE7":[465000000],"lngE7":[72500000],"elevationDm":[8000],"accuracyM":[5],"hr":[null],"segmentRuns":[{"segmentIndex":0,"pointCount":1}]}');
INSERT INTO "trackBlocks" VALUES(6,'00000000-0000-4000-8000-000000000008','{"timeDriftMs":[1799481630000],"latE7":[465010000],"lngE7":[72500000],"elevationDm":[8055],"accuracyM":[4],"hr":[null],"segmentRuns":[{"segmentIndex":0,"pointCount":1}]}');
INSERT INTO "trackBlocks" VALUES(7,'00000000-0000-4000-8000-000000000008','{"timeDriftMs":[1799481660000],"latE7":[465020000],"lngE7":[72500000],"elevationDm":[null],"accuracyM":[12],"hr":[null],"segmentRuns":[{"segmentIndex":0,"pointCount":1}]}');
CREATE INDEX trackBlocksBySession ON trackBlocks (sessionId);
CREATE INDEX heartRateBlocksBySession ON heartRateBlocks (sessionId);
