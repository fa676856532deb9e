PRAGMA user_version = 1;
CREATE TABLE deletedSessions (id TEXT PRIMARY KEY);
CREATE TABLE outbox (
  subjectId TEXT PRIMARY KEY,
  type TEXT NOT NULL,
  messageId TEXT NOT NULL UNIQUE,
  queuedAt TEXT NOT NULL
);
INSERT INTO "outbox" VALUES('harbor','route.upsert','00000000-0000-4000-8000-000000000005','2027-01-09T07:00:00.002Z');
CREATE TABLE places (
    routeId TEXT NOT NULL REFERENCES routes (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    name TEXT NOT NULL,
    normalizedName TEXT NOT NULL,
    emoji TEXT,
    lat REAL NOT NULL,
    lng REAL NOT NULL
  );
INSERT INTO "places" VALUES('harbor','route','Harbor''s Edge','harbor''s edge',NULL,-41.29,174.78);
INSERT INTO "places" VALUES('ridge','route','Río Ridge','rio ridge',NULL,46.5,7.25);
INSERT INTO "places" VALUES('ridge','marker','Fountain','fountain','💧',46.5025,7.2501);
CREATE TABLE properties (name TEXT PRIMARY KEY, valueJson TEXT NOT NULL);
INSERT INTO "properties" VALUES('settings','{"unit":"mi","themePreference":"dark","diagnosticsEnabled":false,"lastMapRegion":{"lat":46.5,"lng":7.25,"zoom":14.5}}');
INSERT INTO "properties" VALUES('watchInstallationId','"00000000-0000-4000-8000-000000000001"');
INSERT INTO "properties" VALUES('lastSyncedAt','"2027-01-09T07:00:00.000Z"');
INSERT INTO "properties" VALUES('lastQueuedAtMs','1799478000002');
CREATE TABLE routeCopies (
    routeId TEXT NOT NULL REFERENCES routes (id) ON DELETE CASCADE,
    routeVersion TEXT NOT NULL,
    pathKey TEXT NOT NULL,
    routeJson TEXT NOT NULL,
    PRIMARY KEY (routeId, routeVersion)
  );
INSERT INTO "routeCopies" VALUES('ridge','2027-01-01T08:00:00.000Z','46.5000000,7.2500000 46.5010000,7.2500000 46.5020000,7.2500000 46.5030000,7.2500000','{"id":"ridge","name":"Ridge","tags":[],"points":[{"id":"start","order":0,"kind":"checkpoint","lat":46.5,"lng":7.25,"emoji":null,"label":null,"elevationM":800},{"id":"bridge","order":1,"kind":"checkpoint","lat":46.501,"lng":7.25,"emoji":null,"label":"Bridge","elevationM":805.5},{"id":"bend","order":2,"kind":"waypoint","lat":46.502,"lng":7.25,"emoji":null,"label":null,"elevationM":null},{"id":"end","order":3,"kind":"checkpoint","lat":46.503,"lng":7.25,"emoji":null,"label":null,"elevationM":812}],"loop":false,"totalDistanceM":333.58,"createdAt":"2027-01-01T08:00:00.000Z","updatedAt":"2027-01-01T08:00:00.000Z","syncedToWatchAt":null}');
CREATE TABLE routeTags (
    routeId TEXT NOT NULL REFERENCES routes (id) ON DELETE CASCADE,
    tagKey TEXT NOT NULL,
    tag TEXT NOT NULL,
    normalizedName TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    PRIMARY KEY (routeId, tagKey)
  );
INSERT INTO "routeTags" VALUES('ridge','trail','Trail','rio ridge','2027-01-03T08:00:00.000Z');
CREATE TABLE routes (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    normalizedName TEXT NOT NULL,
    isLoop INTEGER NOT NULL,
    totalDistanceM REAL NOT NULL,
    pointCount INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    syncedToWatchAt TEXT,
    watchStatus TEXT NOT NULL DEFAULT 'notSent',
    tagsJson TEXT NOT NULL,
    outlineJson TEXT NOT NULL,
    pathKey TEXT NOT NULL,
    pointsJson TEXT NOT NULL
  );
INSERT INTO "routes" VALUES('harbor','Harbor''s Edge','harbor''s edge',1,2223.9,2,'2027-01-02T08:00:00.000Z','2027-01-02T08:00:00.000Z',NULL,'waiting','[]','[{"x":50,"y":100},{"x":50,"y":0},{"x":50,"y":100}]','-41.2900000,174.7800000 -41.2800000,174.7800000 -41.2900000,174.7800000','[{"id":"pier","order":0,"kind":"checkpoint","lat":-41.29,"lng":174.78,"emoji":null,"label":null,"elevationM":null},{"id":"beacon","order":1,"kind":"checkpoint","lat":-41.28,"lng":174.78,"emoji":null,"label":null,"elevationM":null}]');
INSERT INTO "routes" VALUES('ridge','Río Ridge','rio ridge',0,333.58,5,'2027-01-01T08:00:00.000Z','2027-01-03T08:00:00.000Z','2027-01-09T07:00:00.000Z','onWatch','["Trail"]','[{"x":50,"y":100},{"x":50,"y":0}]','46.5000000,7.2500000 46.5010000,7.2500000 46.5020000,7.2500000 46.5030000,7.2500000','[{"id":"start","order":0,"kind":"checkpoint","lat":46.5,"lng":7.25,"emoji":null,"label":null,"elevationM":800},{"id":"bridge","order":1,"kind":"checkpoint","lat":46.501,"lng":7.25,"emoji":null,"label":"Bridge","elevationM":805.5},{"id":"bend","order":2,"kind":"waypoint","lat":46.502,"lng":7.25,"emoji":null,"label":null,"elevationM":null},{"id":"end","order":3,"kind":"checkpoint","lat":46.503,"lng":7.25,"emoji":null,"label":null,"elevationM":812},{"id":"fountain","order":4,"kind":"marker","lat":46.5025,"lng":7.2501,"emoji":"💧","label":"Fountain","elevationM":null}]');
CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    routeId TEXT NOT NULL REFERENCES routes (id) ON DELETE CASCADE,
    routeVersion TEXT NOT NULL,
    startAt TEXT NOT NULL,
    endAt TEXT NOT NULL,
    utcOffsetMinutes INTEGER NOT NULL,
    movingDurationS INTEGER NOT NULL,
    distanceM REAL NOT NULL,
    avgHr INTEGER,
    minHr INTEGER,
    maxHr INTEGER,
    pointsReached INTEGER NOT NULL,
    routeDurationS INTEGER,
    status TEXT NOT NULL,
    source TEXT NOT NULL,
    checkpointSplitsJson TEXT NOT NULL,
    progressProfileJson TEXT NOT NULL
  );
INSERT INTO "sessions" VALUES('session','ridge','2027-01-01T08:00:00.000Z','2027-01-02T07:00:00.000Z','2027-01-02T07:02:00.000Z',60,80,335.2,135,120,150,4,80,'transferred','watch','[{"pointId":"bridge","distanceM":111.19,"durationS":30},{"pointId":"end","distanceM":222.39,"durationS":50}]','[0,45,80]');
CREATE TABLE trackBlocks (
    id INTEGER PRIMARY KEY,
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    columnsJson TEXT NOT NULL
  );
INSERT INTO "trackBlocks" VALUES(1,'session','{"timeDriftMs":[1798873200000,29025,88975],"latE7":[465000000,10003,19997],"lngE7":[72500000,-13,13],"elevationDm":[8004,null,116],"accuracyM":[5,7,-8],"hr":[120,null,30],"segmentRuns":[{"segmentIndex":0,"pointCount":2},{"segmentIndex":1,"pointCount":1}]}');
CREATE INDEX routesByName ON routes (normalizedName, id);
CREATE INDEX routesByDate ON routes (updatedAt, id);
CREATE INDEX routeTagsByName ON routeTags (tagKey, normalizedName, routeId);
CREATE INDEX routeTagsByDate ON routeTags (tagKey, updatedAt, routeId);
CREATE INDEX placesByRoute ON places (routeId);
CREATE INDEX sessionsByRoute ON sessions (routeId, startAt);
CREATE INDEX trackBlocksBySession ON trackBlocks (sessionId);
