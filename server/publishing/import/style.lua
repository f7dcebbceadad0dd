-- Stores geometry and tags. What they mean is decided later, in JavaScript.

local schema = os.getenv('GEO_SCHEMA')

local tags = { column = 'tags', type = 'jsonb' }

local function geom(type)
  return { column = 'geom', type = type, not_null = true }
end

local function define(name, id_type, id_column, columns)
  -- A raw table is read once and dropped, so it needs neither order nor index.
  local is_raw = name:find('^raw_') ~= nil
  return osm2pgsql.define_table({
    schema = schema,
    name = name,
    ids = { type = id_type, id_column = id_column },
    columns = columns,
    cluster = is_raw and 'no' or 'auto',
    indexes = is_raw and {} or nil,
  })
end

local node_ids = { column = 'node_ids', sql_type = 'bigint[]' }
local members = { column = 'members', type = 'jsonb' }
local area_m2 = { column = 'area_m2', type = 'real' }
local admin_level = { column = 'admin_level', type = 'int2' }

local ways = define('raw_ways', 'way', 'way_id', { tags, node_ids, geom('linestring') })
local routes = define('raw_routes', 'relation', 'relation_id', { tags, members })
local points = define('points', 'node', 'osm_id', { tags, geom('point') })
local lines = define('lines', 'way', 'osm_id', { tags, geom('linestring') })
local areas = define('areas', 'area', 'osm_id', { tags, area_m2, geom('geometry') })
local buildings = define('buildings', 'area', 'osm_id', { geom('geometry') })
local borders = define('borders', 'relation', 'osm_id', { admin_level, geom('linestring') })

local POINT_KEYS = {
  'place', 'natural', 'amenity', 'tourism', 'shop', 'historic', 'leisure', 'railway', 'man_made',
  'barrier', 'waterway', 'mountain_pass', 'rcn_ref', 'lcn_ref',
}
local LINE_KEYS = { 'waterway', 'railway', 'aerialway', 'aeroway' }
local AREA_KEYS = {
  'landuse', 'natural', 'leisure', 'aeroway', 'amenity', 'tourism', 'shop', 'historic', 'place',
}

local function has_any(object, keys)
  for _, key in ipairs(keys) do
    if object.tags[key] then return true end
  end
  return false
end

local function is_area(object)
  local t = object.tags
  if t.area == 'no' or t.natural == 'cliff' or t.natural == 'coastline' then return false end
  return has_any(object, AREA_KEYS) or t.waterway == 'riverbank' or t.railway == 'station'
    or (t.highway and (t.area == 'yes' or t.type == 'multipolygon'))
end

local function is_line(object)
  return has_any(object, LINE_KEYS) or object.tags.natural == 'cliff' or object.tags.power == 'line'
end

-- A square degree at the equator is 1.239e10 m². Elsewhere Mercator overstates an area by 1/cos² of
-- the latitude and degrees by 1/cos, so the two together give the true size.
local function true_area_m2(polygon)
  local plain_m2 = polygon:area() * 1.239e10
  local mercator_m2 = polygon:transform(3857):area()
  return mercator_m2 > 0 and plain_m2 * plain_m2 / mercator_m2 or 0
end

local function insert_polygon(object, polygon)
  if object.tags.building and object.tags.building ~= 'no' then
    buildings:insert({ geom = polygon })
  end
  if is_area(object) then
    areas:insert({ tags = object.tags, area_m2 = true_area_m2(polygon), geom = polygon })
  end
end

function osm2pgsql.process_node(object)
  if has_any(object, POINT_KEYS) and (object.tags.natural ~= 'tree' or object.tags.name) then
    points:insert({ tags = object.tags, geom = object:as_point() })
  end
end

function osm2pgsql.process_way(object)
  if object.tags.highway or object.tags.route == 'ferry' or object.tags.man_made == 'pier' then
    ways:insert({
      tags = object.tags,
      node_ids = '{' .. table.concat(object.nodes, ',') .. '}',
      geom = object:as_linestring(),
    })
  end
  if object.is_closed and (object.tags.building or is_area(object)) then
    insert_polygon(object, object:as_polygon())
  elseif is_line(object) then
    lines:insert({ tags = object.tags, geom = object:as_linestring() })
  end
end

function osm2pgsql.process_relation(object)
  local t = object.tags
  if t.route == 'bicycle' then
    routes:insert({ tags = t, members = object.members })
  elseif t.boundary == 'administrative' and (t.admin_level == '2' or t.admin_level == '4') then
    for line in object:as_multilinestring():geometries() do
      borders:insert({ admin_level = t.admin_level, geom = line })
    end
  elseif t.type == 'multipolygon' and (t.building or is_area(object)) then
    insert_polygon(object, object:as_multipolygon())
  end
end
