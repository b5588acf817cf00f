- en: architecture
  zh: 建築學
  synonyms: [architectural design]
  zhSynonyms: [建築設計]
  definition: The discipline of designing the form, spaces and fabric of buildings.
  definitionZh: 設計建築物外形、空間及構造的學科。
  related: [architect, concept-design]
- en: floor
  zh: 樓面
  zhSynonyms: [地台, 地板, 地面]
  mainland: [楼地面]
  chapter: 123F
  definition: The horizontal surface of a storey on which people walk and loads are placed.
  definitionZh: 樓層中供人行走及放置物件的水平表面。
  related: [storey, screed, finished-floor-level]
- en: storey
  zh: 樓層
  synonyms: [story, floor]
  zhSynonyms: [層]
  chapter: 123F
  definition: One level of a building, from a floor to the floor or roof above it.
  definitionZh: 建築物的其中一層，由樓面起至上一層樓面或屋頂止。
  related: [ground-floor, typical-floor, storey-height]
- en: ground floor
  zh: 地面樓層
  abbreviations: [G/F]
  synonyms: [ground storey]
  zhSynonyms: [地下, 地面層]
  mainland: [首层, 底层]
  chapter: 123F
  definition: The storey entered at street level. In Hong Kong the first floor is normally the one above it.
  definitionZh: 與街道同一水平的樓層；在香港，其上一層通常才稱為一樓。
  related: [storey, podium, shopfront]
- en: typical floor
  zh: 標準樓層
  zhSynonyms: [標準層, 典型樓層]
  definition: A floor whose layout repeats up a tower, so that one plan serves many storeys.
  definitionZh: 在大樓中重複採用同一布局的樓層，一張平面圖可適用於多層。
  related: [storey, tower, floor-plan]
- en: mezzanine floor
  zh: 夾層
  abbreviations: [M/F]
  synonyms: [mezzanine]
  zhSynonyms: [閣樓層]
  definition: An intermediate floor covering part of a tall storey.
  definitionZh: 在樓底較高的樓層中，只佔部分面積的中間樓層。
  related: [cockloft, storey]
- en: cockloft
  zh: 閣樓
  synonyms: [loft]
  site: [閣仔]
  definition: A low platform floor inside a shop or unit, typically used for storage.
  definitionZh: 建於店舖或單位內的低矮樓面，多用作貯物。
  related: [mezzanine-floor, store-room]
- en: podium
  zh: 平台
  synonyms: [podium floor, podium deck]
  zhSynonyms: [平台層, 基座]
  mainland: [裙楼, 裙房]
  definition: The broad lower storeys beneath towers, usually holding shops, parking and a roof garden.
  definitionZh: 大樓底部面積較大的數層，通常設有商舖、停車場及平台花園。
  related: [tower, clubhouse, car-park]
- en: tower
  zh: 大樓
  synonyms: [tower block, high-rise, high-rise building]
  zhSynonyms: [塔樓, 大廈, 高層建築]
  definition: A tall block of repeated floors, often standing on a podium.
  definitionZh: 由重複樓層組成的高樓，常建於平台之上。
  related: [podium, typical-floor]
- en: wall
  zh: 牆
  zhSynonyms: [牆壁, 牆身]
  mainland: [墙体]
  definition: A vertical element that encloses or divides space and may carry load.
  definitionZh: 用以圍封或分隔空間的垂直構件，亦可承重。
  related: [external-wall, partition, brickwork]
- en: external wall
  zh: 外牆
  synonyms: [exterior wall, outer wall]
  chapter: 123F
  definition: A wall on the perimeter of a building that keeps out the weather.
  definitionZh: 位於建築物周邊、用以阻擋風雨的牆。
  related: [facade, rendering, cladding]
- en: partition
  zh: 間隔牆
  synonyms: [partition wall, internal wall, non-load-bearing wall]
  zhSynonyms: [間牆, 內牆, 非承重牆, 分隔牆]
  mainland: [隔墙, 隔断]
  definition: An internal wall that divides rooms and does not support the structure.
  definitionZh: 分隔房間而不支承結構的室內牆。
  related: [drywall, blockwork, panel-wall]
- en: party wall
  zh: 共用牆
  synonyms: [common wall]
  zhSynonyms: [公共牆]
  site: [眾牆]
  mainland: [界墙]
  chapter: 121
  definition: A wall shared by two adjoining buildings, common in older tenement rows.
  definitionZh: 兩幢毗鄰建築物共用的牆，常見於相連的舊式唐樓。
  related: [wall, tenement-building]
- en: parapet
  zh: 護牆
  synonyms: [parapet wall]
  zhSynonyms: [女兒牆, 矮牆]
  definition: A low wall at the edge of a roof, balcony or bridge that stops people from falling.
  definitionZh: 設於天台、露台或橋樑邊緣、防止人墮下的矮牆。
  related: [coping, balustrade, flat-roof]
- en: fence wall
  zh: 圍牆
  synonyms: [boundary wall]
  zhSynonyms: [邊界圍牆]
  definition: A free-standing wall marking and securing the boundary of a site.
  definitionZh: 標示及圍護地界的獨立牆。
  related: [wall, metal-gate]
- en: cavity wall
  zh: 空心牆
  zhSynonyms: [夾心牆]
  mainland: [空腔墙]
  definition: A wall of two leaves with an air gap that stops moisture from crossing.
  definitionZh: 由兩層牆身及中間空隙組成的牆，可阻止濕氣滲過。
  related: [wall-tie, damp-proof-course]
- en: balcony
  zh: 露台
  zhSynonyms: [陽台]
  site: [騎樓]
  chapter: 123F
  definition: An open platform projecting from an external wall and reached from a room.
  definitionZh: 從外牆伸出、可由室內進出的開敞平台。
  related: [utility-platform, verandah, balustrade]
- en: utility platform
  zh: 工作平台
  abbreviations: [UP]
  mainland: [生活阳台, 服务阳台]
  definition: A small balcony of a flat used for laundry and other household tasks.
  definitionZh: 住宅單位內供洗衣、晾衣等家務用途的小型露台。
  related: [balcony, drying-rack, air-conditioner-platform]
- en: verandah
  zh: 外廊
  synonyms: [veranda]
  zhSynonyms: [騎樓, 遊廊]
  chapter: 123F
  definition: A covered, open-sided projection from a building that is carried on columns.
  definitionZh: 從建築物伸出、由柱支承的有蓋開敞構築物。
  related: [balcony, tenement-building]
- en: canopy
  zh: 簷篷
  zhSynonyms: [簷蓬, 檐篷, 雨篷]
  mainland: [雨棚]
  chapter: 123F
  definition: A cover projecting from a wall to shelter an entrance or pavement from sun and rain.
  definitionZh: 從牆身伸出、為入口或行人路遮陽擋雨的上蓋。
  related: [covered-walkway, sunshade]
- en: bay window
  zh: 窗台
  synonyms: [projecting window]
  zhSynonyms: [凸窗, 伸出窗台]
  mainland: [飘窗]
  definition: A window box projecting from the external wall, with a raised ledge inside.
  definitionZh: 凸出外牆的窗，室內一方形成高於地面的台面。
  related: [window, window-sill]
- en: air-conditioner platform
  zh: 冷氣機平台
  synonyms: [A/C platform, AC platform, air-conditioning platform]
  zhSynonyms: [空調機平台]
  site: [冷氣機台, 冷氣機位]
  mainland: [空调板]
  definition: A ledge outside a building that carries outdoor air-conditioning units.
  definitionZh: 設於建築物外、用以承放冷氣室外機的平台。
  related: [utility-platform, louvre]
- en: architectural feature
  zh: 建築裝飾
  synonyms: [architectural fin, decorative feature]
  zhSynonyms: [建築特色, 裝飾鰭]
  definition: A fin, moulding or similar projection added to a building for appearance.
  definitionZh: 為美觀而加於建築物的鰭板、線條或類似伸出物。
  related: [facade, sunshade]
- en: light well
  zh: 天井
  zhSynonyms: [採光井]
  definition: A shaft open to the sky that brings daylight and air to inner rooms.
  definitionZh: 頂部露天、為內側房間引入日光及空氣的豎井。
  related: [re-entrant, skylight]
- en: re-entrant
  zh: 凹角
  synonyms: [re-entrant bay]
  zhSynonyms: [凹位, 內凹位]
  mainland: [凹槽]
  definition: A deep recess in the outline of a tower, often housing pipes and kitchen or bathroom windows.
  definitionZh: 大樓外圍深入的凹位，常設有喉管及廚廁窗戶。
  related: [light-well, external-wall]
- en: atrium
  zh: 中庭
  definition: A covered internal space rising through several storeys.
  definitionZh: 貫通多個樓層的有蓋室內空間。
  related: [void, skylight]
- en: courtyard
  zh: 庭院
  synonyms: [yard]
  zhSynonyms: [內院, 院子]
  definition: An unroofed area enclosed by buildings or walls.
  definitionZh: 由建築物或圍牆圍繞的露天地方。
  related: [light-well, atrium]
- en: covered walkway
  zh: 有蓋行人道
  zhSynonyms: [有蓋行人通道, 有蓋走廊]
  mainland: [风雨连廊]
  definition: A roofed path with open sides that shelters pedestrians between buildings.
  definitionZh: 兩側開敞、讓行人往來時免受日曬雨淋的有蓋通道。
  related: [canopy, corridor]
- en: sky garden
  zh: 空中花園
  synonyms: [communal sky garden]
  zhSynonyms: [公用空中花園]
  definition: A landscaped, open-sided communal floor part-way up a tower.
  definitionZh: 設於大樓中層、四周開敞並有綠化的公用樓層。
  related: [podium, planter]
- en: pipe duct
  zh: 管道槽
  abbreviations: [PD]
  synonyms: [pipe shaft, service duct]
  zhSynonyms: [管槽, 喉管槽]
  site: [喉槽]
  mainland: [管道井, 管井]
  definition: An enclosed shaft in which pipes run between floors.
  definitionZh: 供喉管穿越各樓層的圍封豎槽。
  related: [access-panel, plant-room]
- en: void
  zh: 中空
  zhSynonyms: [中空空間, 中空位]
  mainland: [挑空]
  definition: An area where the floor is omitted, leaving the space open to the level below.
  definitionZh: 不設樓板、與下層連通的空間。
  related: [atrium, balustrade]
- en: drying rack
  zh: 晾衣架
  synonyms: [laundry rack]
  zhSynonyms: [曬衣架]
  chapter: 123F
  definition: A frame for hanging washing, usually fixed to an external wall.
  definitionZh: 用以晾曬衣物的支架，通常固定於外牆。
  related: [utility-platform, external-wall]
- en: trellis
  zh: 花棚
  synonyms: [pergola]
  zhSynonyms: [花架]
  mainland: [廊架]
  chapter: 123N
  definition: An open frame that gives partial shade or supports climbing plants.
  definitionZh: 提供局部遮蔭或供攀緣植物生長的通透構架。
  related: [planter, canopy]
- en: planter
  zh: 花槽
  synonyms: [planter box]
  mainland: [花池, 种植池]
  chapter: 123N
  definition: A built container with soil and drainage for growing plants.
  definitionZh: 盛載泥土並設有排水、供種植用的槽。
  related: [trellis, waterproofing]
- en: staircase
  zh: 樓梯
  synonyms: [stair, stairs, stairway]
  definition: A series of steps and landings connecting floors.
  definitionZh: 由梯級及梯台組成、連接各樓層的通道。
  related: [tread, flight, landing, step]
- en: tread
  zh: 踏板
  synonyms: [stair tread]
  zhSynonyms: [級面, 梯級踏板]
  mainland: [踏面]
  definition: The horizontal part of a step on which the foot is placed.
  definitionZh: 梯級供腳踏上的水平部分。
  related: [stair-riser, nosing]
- en: stair riser
  zh: 豎板
  synonyms: [riser, step riser]
  zhSynonyms: [級高, 起步板]
  mainland: [踢面]
  definition: The vertical face between two consecutive treads.
  definitionZh: 相鄰兩塊踏板之間的垂直面。
  related: [tread, staircase]
- en: nosing
  zh: 梯級突邊
  synonyms: [stair nosing]
  zhSynonyms: [級咀, 級嘴]
  mainland: [踏步前缘]
  definition: The front edge of a tread, usually slip-resistant and in a contrasting colour.
  definitionZh: 踏板的前緣，通常具防滑功能及對比顏色。
  related: [tread, nosing-tile]
- en: landing
  zh: 樓梯平台
  synonyms: [stair landing, half landing]
  zhSynonyms: [梯台]
  mainland: [休息平台]
  definition: A level platform between flights or at the end of a stair.
  definitionZh: 梯段之間或樓梯盡頭的水平平台。
  related: [flight, staircase]
- en: flight
  zh: 梯段
  synonyms: [stair flight, flight of stairs]
  definition: An unbroken run of steps between landings.
  definitionZh: 兩個樓梯平台之間的一段連續梯級。
  related: [landing, tread]
- en: spiral staircase
  zh: 螺旋樓梯
  synonyms: [spiral stair]
  zhSynonyms: [旋轉樓梯]
  definition: A stair of tapered treads winding around a central post.
  definitionZh: 扇形踏板環繞中柱而上的樓梯。
  related: [staircase, tread]
- en: handrail
  zh: 扶手
  synonyms: [hand rail]
  definition: A rail at hand height that supports people on stairs and ramps.
  definitionZh: 設於樓梯或斜道旁、供人抓握的橫杆。
  related: [balustrade, grab-bar, staircase]
- en: balustrade
  zh: 欄杆
  synonyms: [railing, glass balustrade]
  zhSynonyms: [欄河, 扶欄]
  mainland: [栏板]
  definition: A barrier of posts and rails or panels along an open edge.
  definitionZh: 沿開敞邊緣設置、由立柱及橫杆或欄板組成的圍欄。
  related: [handrail, parapet, laminated-glass]
- en: ramp
  zh: 斜道
  zhSynonyms: [斜路, 斜台]
  mainland: [坡道]
  definition: A sloping surface that takes wheelchairs, trolleys or vehicles between levels.
  definitionZh: 供輪椅、手推車或車輛往來不同水平的傾斜通道。
  related: [handrail, landing]
- en: cat ladder
  zh: 豎梯
  synonyms: [fixed ladder, vertical ladder]
  zhSynonyms: [爬梯]
  site: [貓梯]
  definition: A fixed vertical ladder for maintenance access to roofs, tanks and pits.
  definitionZh: 供維修人員通往屋頂、水缸或井坑的固定直梯。
  related: [upper-roof, staircase]
- en: village house
  zh: 村屋
  zhSynonyms: [鄉村屋宇]
  definition: A low-rise house in a New Territories village, commonly of three storeys.
  definitionZh: 新界鄉村的低層屋宇，一般樓高三層。
  related: [tenement-building, flat-roof]
- en: adaptive reuse
  zh: 活化再用
  synonyms: [revitalisation]
  zhSynonyms: [活化]
  mainland: [活化利用]
  definition: Converting an old building to a new use while retaining its fabric and character.
  definitionZh: 在保留原有構造及特色的前提下，把舊建築改作新用途。
  related: [renovation, tenement-building]
- en: room
  zh: 房間
  zhSynonyms: [房]
  chapter: 123F
  definition: A part of a storey enclosed by walls or partitions.
  definitionZh: 樓層內以牆或間隔圍成的空間。
  related: [partition, flat]
- en: flat
  zh: 住宅單位
  synonyms: [apartment, residential unit]
  zhSynonyms: [單位, 樓宇單位]
  mainland: [公寓, 单元房]
  chapter: 123F
  definition: A self-contained home occupying part of a building.
  definitionZh: 佔建築物一部分、設備獨立的居所。
  related: [duplex, room, show-flat]
- en: duplex
  zh: 複式單位
  synonyms: [duplex flat, maisonette]
  zhSynonyms: [複式]
  definition: A flat on two floors joined by an internal stair.
  definitionZh: 佔兩個樓層並以內部樓梯相連的單位。
  related: [flat, staircase]
- en: living room
  zh: 客廳
  synonyms: [sitting room]
  zhSynonyms: [廳, 起居室]
  mainland: [起居室]
  definition: The main room of a home for relaxing and receiving guests.
  definitionZh: 住宅內供起居及會客的主要房間。
  related: [dining-room, bedroom]
- en: dining room
  zh: 飯廳
  mainland: [餐厅]
  definition: The room or area of a home where meals are eaten.
  definitionZh: 住宅內用膳的房間或範圍。
  related: [living-room, kitchen]
- en: bedroom
  zh: 睡房
  abbreviations: [BR]
  zhSynonyms: [臥室]
  definition: A room for sleeping, which needs natural light and ventilation.
  definitionZh: 供睡眠的房間，須有天然照明及通風。
  related: [living-room, wardrobe]
- en: kitchen
  zh: 廚房
  definition: A room with a sink and cooking facilities for preparing food.
  definitionZh: 設有洗滌盆及煮食設備、供預備食物的房間。
  related: [open-kitchen, kitchen-cabinet]
- en: open kitchen
  zh: 開放式廚房
  synonyms: [open-plan kitchen]
  definition: A kitchen not enclosed from the living area, for which additional fire safety measures apply.
  definitionZh: 與起居空間沒有分隔的廚房，須採取額外的消防安全措施。
  related: [kitchen, worktop]
- en: bathroom
  zh: 浴室
  synonyms: [shower room]
  site: [沖涼房]
  mainland: [卫生间]
  definition: A waterproofed room containing a bath or shower, usually with a basin and water closet.
  definitionZh: 設有浴缸或淋浴設備並鋪有防水層的房間，通常兼設洗手盆及坐廁。
  related: [toilet, shower-cubicle, waterproofing]
- en: toilet
  zh: 洗手間
  synonyms: [lavatory, washroom, restroom]
  zhSynonyms: [廁所]
  mainland: [卫生间]
  definition: A room containing water closets or urinals and washbasins.
  definitionZh: 設有坐廁或尿廁及洗手盆的房間。
  related: [bathroom, toilet-cubicle]
- en: pantry
  zh: 茶水間
  zhSynonyms: [茶水房]
  definition: A small room in a workplace for making drinks and warming food.
  definitionZh: 工作場所內供沖調飲品及翻熱食物的小房間。
  related: [kitchen, worktop]
- en: store room
  zh: 貯物室
  synonyms: [store, storage room]
  zhSynonyms: [儲物室]
  site: [士多房]
  mainland: [储藏室]
  definition: A room for keeping goods and equipment.
  definitionZh: 用以存放物品及設備的房間。
  related: [room, cockloft]
- en: corridor
  zh: 走廊
  synonyms: [passage, hallway]
  zhSynonyms: [走道]
  site: [冷巷]
  definition: An internal passage giving access to rooms or units.
  definitionZh: 通往各房間或單位的室內通道。
  related: [lobby, lift-lobby]
- en: lobby
  zh: 大堂
  synonyms: [entrance lobby, foyer, entrance hall]
  zhSynonyms: [入口大堂, 門廊]
  mainland: [门厅]
  definition: The entrance or waiting space that leads to other parts of a building.
  definitionZh: 通往建築物其他部分的入口或等候空間。
  related: [lift-lobby, corridor]
- en: lift lobby
  zh: 升降機大堂
  synonyms: [elevator lobby]
  zhSynonyms: [電梯大堂]
  site: [𨋢大堂, 𨋢口]
  mainland: [电梯厅, 候梯厅]
  definition: The area in front of lift doors where passengers wait.
  definitionZh: 升降機門前供乘客等候的地方。
  related: [lobby, corridor]
- en: plant room
  zh: 機房
  synonyms: [E&M room, mechanical room]
  zhSynonyms: [機電房]
  mainland: [设备间]
  definition: A room housing pumps, fans, switchgear or other building equipment.
  definitionZh: 放置水泵、風機、配電裝置或其他屋宇設備的房間。
  related: [pipe-duct, louvre]
- en: clubhouse
  zh: 會所
  synonyms: [residents' clubhouse]
  zhSynonyms: [住客會所]
  definition: The shared recreation facilities of a residential development.
  definitionZh: 住宅發展項目內供住客共用的康樂設施。
  related: [podium, sky-garden]
- en: car park
  zh: 停車場
  synonyms: [parking garage]
  zhSynonyms: [車場]
  mainland: [停车库]
  chapter: 283
  definition: A building, floor or open area laid out for parking vehicles.
  definitionZh: 劃作停泊車輛的建築物、樓層或空地。
  related: [ramp, floor-hardener]
- en: shopfront
  zh: 舖面
  zhSynonyms: [店面, 鋪面]
  definition: The face of a shop towards the street or mall, with its entrance and display glazing.
  definitionZh: 店舖面向街道或商場的一面，包括入口及櫥窗。
  related: [roller-shutter, signage]
- en: guard house
  zh: 警衞室
  synonyms: [guard booth, guard room]
  zhSynonyms: [更亭, 保安亭, 警衛室]
  mainland: [门卫室, 岗亭]
  definition: A small building at an entrance from which guards control access.
  definitionZh: 設於入口、供保安員管制出入的小屋。
  related: [fence-wall, watchman]
- en: show flat
  zh: 示範單位
  synonyms: [sample flat]
  site: [樣板房]
  mainland: [样板间]
  chapter: 621
  definition: A full-size flat finished in advance for buyers to view or to set the standard of work.
  definitionZh: 預先完成的原尺寸單位，供買家參觀或作為施工標準。
  related: [mock-up, flat]
- en: drawing
  zh: 圖則
  abbreviations: [DWG]
  synonyms: [blueprint]
  zhSynonyms: [繪圖, 圖樣]
  site: [則, 圖]
  mainland: [图纸]
  definition: A scaled graphic document showing what is to be built.
  definitionZh: 按比例顯示擬建工程的圖像文件。
  related: [floor-plan, elevation, section, shop-drawing]
- en: floor plan
  zh: 樓面平面圖
  synonyms: [plan view]
  zhSynonyms: [平面圖]
  site: [平面則]
  definition: A drawing of one storey seen from above, showing walls, openings and rooms.
  definitionZh: 從上方俯視某樓層的圖則，顯示牆、門窗及房間。
  related: [layout-plan, elevation, section]
- en: elevation
  zh: 立面圖
  abbreviations: [ELEV]
  zhSynonyms: [立視圖, 正視圖]
  definition: A drawing of a vertical face of a building or room seen straight on.
  definitionZh: 正視建築物或房間某一垂直面的圖則。
  related: [section, facade]
- en: section
  zh: 剖面圖
  synonyms: [sectional drawing]
  zhSynonyms: [切面圖, 截面圖]
  definition: A drawing of a building as if cut vertically, showing levels and construction.
  definitionZh: 假設把建築物垂直切開，以顯示水平高度及構造的圖則。
  related: [elevation, detail-drawing]
- en: detail drawing
  zh: 大樣圖
  synonyms: [detail, blow-up]
  zhSynonyms: [詳圖]
  site: [大樣]
  mainland: [节点详图]
  definition: A large-scale drawing showing exactly how a component or junction is built.
  definitionZh: 以大比例顯示構件或接合處做法的圖則。
  related: [section, shop-drawing]
- en: site plan
  zh: 地盤平面圖
  zhSynonyms: [工地平面圖]
  mainland: [总平面图]
  definition: A plan showing the site boundary, buildings, access and surroundings.
  definitionZh: 顯示地盤界線、建築物、通道及周圍環境的平面圖。
  related: [layout-plan, floor-plan]
- en: layout plan
  zh: 布置圖
  abbreviations: [GA]
  synonyms: [general arrangement drawing, layout]
  zhSynonyms: [佈置圖, 平面布置圖]
  definition: A plan showing the overall arrangement of spaces, furniture or equipment.
  definitionZh: 顯示空間、傢俬或設備整體安排的平面圖。
  related: [floor-plan, site-plan]
- en: reflected ceiling plan
  zh: 天花反射平面圖
  abbreviations: [RCP]
  synonyms: [ceiling plan]
  zhSynonyms: [天花圖]
  mainland: [顶棚平面图]
  definition: A plan of a ceiling drawn as though mirrored in the floor, locating lights, diffusers and sprinklers.
  definitionZh: 猶如從地面鏡中看見的天花平面圖，標示燈具、風咀及花灑頭的位置。
  related: [false-ceiling, floor-plan]
- en: shop drawing
  zh: 製配圖
  synonyms: [fabrication drawing]
  zhSynonyms: [施工詳圖, 裝配圖, 施工圖]
  mainland: [深化图, 加工图]
  definition: A contractor's or supplier's detailed drawing for making and installing an item, submitted for approval.
  definitionZh: 由承建商或供應商繪製並提交審批、供製造及安裝用的詳圖。
  related: [construction-drawing, detail-drawing]
- en: as-built drawing
  zh: 竣工圖
  synonyms: [as-built, as-fitted drawing, record drawing]
  zhSynonyms: [竣工圖則, 完工圖]
  definition: A drawing recording the work as it was actually built.
  definitionZh: 記錄工程實際建成情況的圖則。
  related: [as-built-model, construction-drawing]
- en: construction drawing
  zh: 施工圖
  synonyms: [working drawing]
  zhSynonyms: [施工圖則]
  definition: A drawing issued to the contractor to build from.
  definitionZh: 發給承建商據以施工的圖則。
  related: [shop-drawing, revision]
- en: sketch
  zh: 草圖
  abbreviations: [SK]
  zhSynonyms: [簡圖]
  definition: A quick drawing that explains an idea or a change.
  definitionZh: 用以說明構思或改動的簡略圖樣。
  related: [drawing, concept-design]
- en: perspective
  zh: 透視圖
  synonyms: [artist's impression]
  zhSynonyms: [效果圖, 構想圖]
  definition: A three-dimensional picture of a design as the eye would see it.
  definitionZh: 按人眼視覺繪成的設計立體圖像。
  related: [elevation, walkthrough]
- en: scale
  zh: 比例
  synonyms: [drawing scale]
  zhSynonyms: [比例尺]
  definition: The ratio of a length on a drawing to the real length, such as 1:100.
  definitionZh: 圖上長度與實際長度之比，例如1:100。
  related: [dimension, not-to-scale]
- en: grid line
  zh: 軸線
  synonyms: [grid]
  zhSynonyms: [網格線, 格線]
  mainland: [定位轴线]
  definition: One of the lettered and numbered reference lines from which building elements are located.
  definitionZh: 以字母或數字編號、用作構件定位的參考線。
  related: [dimension, floor-plan]
- en: dimension
  zh: 尺寸
  abbreviations: [DIM]
  zhSynonyms: [呎吋]
  definition: A stated length, width or height, normally in millimetres on building drawings.
  definitionZh: 標明的長度、闊度或高度，建築圖則一般以毫米為單位。
  related: [scale, grid-line]
- en: title block
  zh: 標題欄
  mainland: [图签]
  definition: The panel on a drawing giving its project, title, number, scale and revision.
  definitionZh: 圖則上列明項目、圖名、圖號、比例及修訂版本的欄位。
  related: [revision, legend]
- en: legend
  zh: 圖例
  definition: The key explaining the symbols and hatching on a drawing.
  definitionZh: 解釋圖則所用符號及圖案的說明表。
  related: [drawing, title-block]
- en: revision
  zh: 修訂版
  abbreviations: [Rev]
  synonyms: [drawing revision]
  definition: A numbered or lettered reissue of a drawing, with the changes usually marked by clouds.
  definitionZh: 以數字或字母編號重新發出的圖則，改動處通常以雲線圈出。
  related: [title-block, document-controller]
- en: finishes schedule
  zh: 飾面表
  synonyms: [schedule of finishes, finishing schedule]
  zhSynonyms: [裝修物料表]
  mainland: [装修做法表]
  definition: A table of the floor, wall and ceiling finishes of each room.
  definitionZh: 列出各房間地面、牆身及天花飾面的表。
  related: [finishes, door-schedule]
- en: door schedule
  zh: 門表
  zhSynonyms: [門明細表]
  definition: A table of every door's size, type, fire rating and ironmongery.
  definitionZh: 列出每道門的尺寸、類型、耐火等級及五金的表。
  related: [door, ironmongery]
- en: schedule of accommodation
  zh: 設施明細表
  abbreviations: [SoA]
  zhSynonyms: [面積分配表, 用途分配表]
  definition: A list of the rooms that a project must provide and their areas.
  definitionZh: 列出項目須提供的房間及其面積的清單。
  related: [concept-design, room]
- en: finished floor level
  zh: 完成地面水平
  abbreviations: [FFL]
  zhSynonyms: [完成面水平]
  site: [完成面]
  mainland: [建筑标高]
  definition: The level of the top of the floor finish.
  definitionZh: 地面飾面頂部的水平高度。
  related: [structural-floor-level, screed]
- en: structural floor level
  zh: 結構樓面水平
  abbreviations: [SFL, SSL]
  synonyms: [structural slab level]
  site: [石屎面]
  mainland: [结构标高]
  definition: The level of the top of the slab before screed and finishes are laid.
  definitionZh: 未鋪砂漿底層及飾面前，樓板頂部的水平高度。
  related: [finished-floor-level, sunken-slab]
- en: structural opening
  zh: 結構洞口
  abbreviations: [SO]
  synonyms: [wall opening, rough opening]
  zhSynonyms: [結構開口]
  mainland: [预留洞口]
  definition: The unfinished opening in a wall into which a door or window frame is fitted.
  definitionZh: 牆身供安裝門框或窗框、未做飾面的洞口。
  related: [door-frame, window-frame]
- en: concept design
  zh: 概念設計
  synonyms: [conceptual design]
  mainland: [方案设计]
  definition: The early design stage that sets a project's massing, layout and character.
  definitionZh: 確定項目體量、布局及風格的早期設計階段。
  related: [detailed-design, sketch]
- en: detailed design
  zh: 詳細設計
  synonyms: [detail design]
  mainland: [施工图设计]
  definition: The stage in which a design is developed far enough to be tendered and built.
  definitionZh: 把設計深化至足以招標及施工的階段。
  related: [concept-design, construction-drawing]
- en: mock-up
  zh: 實體樣板
  synonyms: [visual mock-up, sample panel]
  zhSynonyms: [樣板, 實物模型]
  site: [做辦]
  definition: A full-size trial of part of the work, built to agree its appearance and workmanship.
  definitionZh: 按原尺寸試做的部分工程，用以確認外觀及手工。
  related: [sample-board, show-flat, prototype]
- en: sample board
  zh: 物料樣板
  synonyms: [material board]
  site: [物料辦, 色辦]
  definition: A board displaying samples of proposed finishes for approval.
  definitionZh: 展示擬用飾面樣本以供審批的板。
  related: [mock-up, finishes-schedule]
- en: not to scale
  zh: 不按比例
  abbreviations: [NTS]
  definition: A note that lengths must not be measured from the drawing.
  definitionZh: 表示不可從圖上量取長度的註記。
  related: [scale, dimension]
- en: door
  zh: 門
  chapter: 123F
  definition: A movable panel that closes an opening used for access.
  definitionZh: 可開關、用以封閉出入口的構件。
  related: [door-frame, door-leaf, ironmongery]
- en: door frame
  zh: 門框
  synonyms: [door jamb]
  mainland: [门樘]
  definition: The fixed surround from which a door leaf is hung.
  definitionZh: 固定於牆身、用以懸掛門扇的框。
  related: [door-leaf, architrave, subframe]
- en: door leaf
  zh: 門扇
  synonyms: [door panel]
  site: [門肉]
  definition: The moving panel of a door.
  definitionZh: 門的活動部分。
  related: [door-frame, lipping]
- en: subframe
  zh: 副框
  zhSynonyms: [底框]
  mainland: [附框]
  definition: A concealed frame fixed in an opening to receive the finished door or window frame.
  definitionZh: 先固定於洞口、供其後安裝門框或窗框的隱蔽框架。
  related: [door-frame, structural-opening]
- en: architrave
  zh: 門框線
  synonyms: [door casing]
  zhSynonyms: [門線, 封口線]
  mainland: [门套线, 贴脸]
  definition: A trim covering the joint between a door frame and the wall.
  definitionZh: 遮蓋門框與牆身接縫的飾線。
  related: [door-frame, skirting]
- en: threshold
  zh: 門檻
  synonyms: [door sill]
  zhSynonyms: [門檻石]
  mainland: [过门石]
  definition: The strip across the foot of a doorway, often raised to keep out water.
  definitionZh: 橫置於門口底部的條狀構件，常略為高起以擋水。
  related: [door, upstand]
- en: flush door
  zh: 平面門
  zhSynonyms: [平板門]
  definition: A door with flat faces on both sides of a solid or hollow core.
  definitionZh: 兩面平整、內為實心或空心的門。
  related: [solid-core-door, hollow-core-door]
- en: solid core door
  zh: 實心門
  zhSynonyms: [實心木門]
  definition: A door with a continuous timber core, giving strength and sound insulation.
  definitionZh: 門芯以木料填實的門，較堅固及隔音。
  related: [hollow-core-door, lipping]
- en: hollow core door
  zh: 空心門
  zhSynonyms: [空心木門]
  mainland: [夹板门]
  definition: A light door of thin facings over a frame or honeycomb core.
  definitionZh: 在骨架或蜂巢芯兩面貼上薄板的輕身門。
  related: [solid-core-door, flush-door]
- en: sliding door
  zh: 趟門
  zhSynonyms: [滑動門, 滑門]
  mainland: [推拉门, 移门]
  definition: A door that opens by moving sideways along a track.
  definitionZh: 沿路軌橫向滑動開關的門。
  related: [swing-door, folding-door]
- en: folding door
  zh: 摺門
  synonyms: [bi-fold door]
  mainland: [折叠门]
  definition: A door of hinged panels that fold together to one side.
  definitionZh: 由多塊鉸接門扇組成、可摺向一旁的門。
  related: [sliding-door, movable-partition]
- en: swing door
  zh: 掩門
  synonyms: [hinged door]
  mainland: [平开门]
  definition: A door that turns on hinges or pivots at one side.
  definitionZh: 以一側的門鉸或轉軸轉動開關的門。
  related: [hinge, floor-spring]
- en: automatic door
  zh: 自動門
  synonyms: [auto door]
  definition: A powered door opened by a sensor or push button.
  definitionZh: 由感應器或按鈕啟動的電動門。
  related: [sliding-door, revolving-door]
- en: revolving door
  zh: 旋轉門
  definition: An entrance door whose leaves rotate about a central axis within a drum.
  definitionZh: 門扇在圓筒內繞中軸轉動的入口門。
  related: [automatic-door, lobby]
- en: roller shutter
  zh: 捲閘
  synonyms: [rolling shutter]
  zhSynonyms: [卷閘]
  mainland: [卷帘门]
  definition: A curtain of metal slats that rolls up above an opening.
  definitionZh: 由金屬條片組成、可捲起至洞口上方的閘。
  related: [metal-gate, shopfront]
- en: metal gate
  zh: 鐵閘
  synonyms: [gate, gateset, security gate]
  zhSynonyms: [金屬閘, 閘門]
  definition: A steel or aluminium security gate at the entrance of a flat, shop or site.
  definitionZh: 設於單位、店舖或地盤入口的鋼製或鋁製保安閘。
  related: [roller-shutter, padlock]
- en: vision panel
  zh: 視窗
  zhSynonyms: [觀察窗]
  definition: A glazed panel in a door that lets people see the other side.
  definitionZh: 門扇上讓人看見另一邊的玻璃部分。
  related: [door-leaf, wired-glass]
- en: lipping
  zh: 封邊木線
  synonyms: [hardwood lipping]
  zhSynonyms: [封邊木]
  definition: A solid timber strip covering the edge of a door leaf or board.
  definitionZh: 遮蓋門扇或板材邊緣的實木條。
  related: [door-leaf, edge-banding]
- en: access panel
  zh: 檢修門
  synonyms: [access hatch, inspection panel]
  zhSynonyms: [檢修口, 維修口]
  site: [生口]
  definition: An openable panel in a ceiling or duct for reaching concealed services.
  definitionZh: 設於天花或管槽、供檢修隱蔽設備的可開啟面板。
  related: [false-ceiling, pipe-duct]
- en: doorset
  zh: 門組件
  zhSynonyms: [套裝門]
  mainland: [成品门]
  definition: A leaf, frame and ironmongery supplied as one matched assembly.
  definitionZh: 門扇、門框及五金配套供應的組件。
  related: [door-leaf, door-frame, ironmongery]
- en: ironmongery
  zh: 小五金
  synonyms: [door hardware, hardware]
  zhSynonyms: [五金, 門鎖五金]
  mainland: [五金件]
  definition: The hinges, locks, handles and other metal fittings of doors, windows and cabinets.
  definitionZh: 門、窗及櫃所用的鉸、鎖、拉手等金屬配件。
  related: [hinge, lockset, door-closer]
- en: hinge
  zh: 門鉸
  synonyms: [butt hinge, door hinge]
  zhSynonyms: [鉸鏈]
  site: [鉸, 較, 門較]
  mainland: [合页]
  definition: A jointed fitting on which a door or lid turns.
  definitionZh: 讓門扇或蓋板轉動的連接配件。
  related: [floor-spring, friction-stay]
- en: floor spring
  zh: 地鉸
  synonyms: [floor hinge]
  zhSynonyms: [地彈簧]
  definition: A hydraulic closer set in the floor that also serves as the door's bottom pivot.
  definitionZh: 藏於地台的液壓閉門裝置，兼作門的底部轉軸。
  related: [door-closer, swing-door]
- en: door closer
  zh: 閉門器
  synonyms: [self-closing device, overhead closer]
  zhSynonyms: [自動關門器]
  site: [氣鼓, 門鼓]
  definition: A spring and damper device that shuts a door in a controlled way.
  definitionZh: 以彈簧及阻尼使門平穩自動關上的裝置。
  related: [floor-spring, door-selector]
- en: door selector
  zh: 順序器
  synonyms: [door coordinator]
  zhSynonyms: [順位器]
  definition: A device that makes the two leaves of a rebated double door close in the right order.
  definitionZh: 使雙扇企口門按正確次序關上的裝置。
  related: [door-closer, door-leaf]
- en: lockset
  zh: 門鎖
  synonyms: [lock, door lock]
  zhSynonyms: [鎖]
  mainland: [锁具]
  definition: A complete lock with its handles, cylinder and strike plate.
  definitionZh: 連同拉手、鎖膽及鎖扣板的整套鎖具。
  related: [mortice-lock, lock-cylinder]
- en: mortice lock
  zh: 插芯鎖
  synonyms: [mortise lock]
  definition: A lock whose case fits into a pocket cut in the edge of the door.
  definitionZh: 鎖身嵌入門邊凹槽的鎖。
  related: [lockset, strike-plate]
- en: lock cylinder
  zh: 鎖芯
  synonyms: [cylinder]
  site: [鎖膽]
  definition: The replaceable part of a lock that takes the key.
  definitionZh: 鎖內供插入鎖匙、可更換的部分。
  related: [lockset, master-key]
- en: latch
  zh: 鎖舌
  synonyms: [latch bolt]
  site: [鎖脷]
  definition: A sprung bolt that holds a door shut until the handle is turned.
  definitionZh: 保持門關閉、轉動拉手才縮回的彈簧舌。
  related: [strike-plate, door-handle]
- en: strike plate
  zh: 鎖扣板
  synonyms: [striking plate]
  definition: The slotted plate on a frame that receives the latch or bolt.
  definitionZh: 裝於門框、供鎖舌扣入的開孔金屬片。
  related: [latch, door-frame]
- en: door handle
  zh: 門拉手
  synonyms: [lever handle, pull handle, door knob]
  zhSynonyms: [門柄, 門把]
  site: [門抽, 抽手]
  mainland: [门把手, 执手]
  definition: The lever, knob or bar gripped to open a door.
  definitionZh: 供手握以開門的扳手、球形把手或拉杆。
  related: [lockset, latch]
- en: door bolt
  zh: 門閂
  synonyms: [barrel bolt, flush bolt]
  zhSynonyms: [插銷]
  definition: A hand-operated sliding bar that secures a door leaf.
  definitionZh: 以手推動、用以固定門扇的金屬栓。
  related: [latch, door-leaf]
- en: door stop
  zh: 門擋
  synonyms: [door stopper]
  zhSynonyms: [門頂, 門止]
  definition: A fitting that stops an opening door from striking the wall.
  definitionZh: 防止門打開時撞向牆身的配件。
  related: [door-closer, ironmongery]
- en: kick plate
  zh: 護門踢板
  synonyms: [kicking plate]
  zhSynonyms: [踢板]
  definition: A metal plate protecting the bottom of a door from feet and trolleys.
  definitionZh: 保護門扇底部免被腳或手推車撞花的金屬板。
  related: [door-leaf, ironmongery]
- en: door viewer
  zh: 防盜眼
  synonyms: [peephole]
  mainland: [猫眼]
  definition: A small wide-angle lens in an entrance door for seeing callers.
  definitionZh: 裝於大門、供察看來訪者的小型廣角鏡。
  related: [door-chain, ironmongery]
- en: door chain
  zh: 防盜鏈
  synonyms: [security chain]
  definition: A chain that lets an entrance door open only slightly.
  definitionZh: 使大門只能打開少許的鏈。
  related: [door-viewer, door-bolt]
- en: master key
  zh: 總匙
  site: [百合匙]
  mainland: [总钥匙]
  definition: A key that opens every lock in a suite of different locks.
  definitionZh: 可開啟同一系統內所有不同門鎖的鎖匙。
  related: [lock-cylinder, lockset]
- en: padlock
  zh: 掛鎖
  definition: A portable lock with a shackle that passes through a hasp or chain.
  definitionZh: 以鎖環穿過搭扣或鏈條的可攜式鎖。
  related: [metal-gate, lockset]
- en: drawer runner
  zh: 抽屜路軌
  synonyms: [drawer slide]
  site: [櫃桶路軌]
  mainland: [抽屉滑轨]
  definition: A track on which a drawer slides in and out.
  definitionZh: 供抽屜推拉滑動的軌道。
  related: [kitchen-cabinet, ironmongery]
- en: weatherstrip
  zh: 防風雨膠條
  synonyms: [weather seal, draught seal]
  zhSynonyms: [防水膠邊]
  mainland: [密封条]
  definition: A flexible strip that seals the gap around a closed door or window.
  definitionZh: 封閉門窗四周縫隙的柔性條。
  related: [gasket, sash]
- en: window
  zh: 窗
  zhSynonyms: [窗戶, 窗口]
  chapter: 123F
  definition: A glazed opening that admits daylight and usually air.
  definitionZh: 裝有玻璃、供採光及通風的開口。
  related: [aluminium-window, window-frame, sash]
- en: aluminium window
  zh: 鋁窗
  synonyms: [aluminum window]
  mainland: [铝合金窗]
  definition: A window framed with aluminium extrusions, the usual type in Hong Kong flats.
  definitionZh: 以鋁型材作框的窗，是香港住宅最常用的類型。
  related: [friction-stay, fixing-lug, window-frame]
- en: window frame
  zh: 窗框
  definition: The fixed surround that holds the sashes and fixed glass.
  definitionZh: 固定於牆身、承托窗扇及固定玻璃的框。
  related: [sash, fixing-lug]
- en: sash
  zh: 窗扇
  synonyms: [window sash, openable sash]
  site: [窗肉]
  mainland: [开启扇]
  definition: The framed, opening part of a window.
  definitionZh: 窗的可開啟部分，連同其邊框。
  related: [window-frame, friction-stay]
- en: casement window
  zh: 平開窗
  synonyms: [side-hung window]
  zhSynonyms: [側掛窗]
  site: [掩窗]
  definition: A window whose sash is hinged at one side.
  definitionZh: 窗扇在一側鉸接的窗。
  related: [top-hung-window, sliding-window]
- en: top-hung window
  zh: 上懸窗
  synonyms: [awning window]
  zhSynonyms: [頂掛窗]
  definition: A window hinged at the top whose bottom edge opens outwards.
  definitionZh: 頂部鉸接、底部向外推開的窗。
  related: [casement-window, friction-stay]
- en: sliding window
  zh: 趟窗
  zhSynonyms: [滑動窗]
  mainland: [推拉窗]
  definition: A window whose sashes move sideways on tracks.
  definitionZh: 窗扇沿路軌橫向滑動的窗。
  related: [casement-window, sliding-door]
- en: fixed light
  zh: 固定窗
  synonyms: [fixed window, fixed glazing]
  site: [死窗]
  definition: A glazed part of a window that does not open.
  definitionZh: 不能開啟的玻璃窗部分。
  related: [sash, glazing-bead]
- en: fanlight
  zh: 氣窗
  synonyms: [transom window]
  zhSynonyms: [楣窗]
  mainland: [亮子]
  definition: A small window above a door or a larger window.
  definitionZh: 設於門或大窗上方的小窗。
  related: [window, transom]
- en: window sill
  zh: 窗台板
  synonyms: [sill, cill, window board]
  zhSynonyms: [窗檻, 窗台石]
  definition: The ledge at the bottom of a window opening, sloped outside to shed rain.
  definitionZh: 窗洞底部的台面，室外部分向外傾斜以排走雨水。
  related: [bay-window, drip-groove]
- en: friction stay
  zh: 窗鉸
  synonyms: [window hinge, four-bar hinge, friction hinge]
  zhSynonyms: [摩擦鉸, 四桿鉸]
  site: [窗較]
  mainland: [滑撑]
  definition: A multi-bar hinge that carries a sash and holds it open by friction.
  definitionZh: 承托窗扇並以摩擦力使其保持開啟的多桿鉸。
  related: [sash, rivet, aluminium-window]
- en: window handle
  zh: 窗拉手
  synonyms: [window fastener]
  zhSynonyms: [窗鎖, 窗把手]
  site: [七字鎖]
  mainland: [窗执手]
  definition: The handle that opens a sash and locks it to the frame.
  definitionZh: 用以開啟窗扇及把它鎖緊於窗框的拉手。
  related: [sash, friction-stay]
- en: window grille
  zh: 窗花
  synonyms: [security grille, burglar bars]
  mainland: [防盗网, 窗护栏]
  definition: A metal grid across a window that prevents falls or intrusion.
  definitionZh: 裝於窗戶、防止墮下或闖入的金屬格柵。
  related: [aluminium-window, sash]
- en: fixing lug
  zh: 固定碼
  synonyms: [window lug, lug]
  site: [窗碼, 磨耳]
  mainland: [固定片]
  definition: A metal strap that anchors a window or door frame to the wall.
  definitionZh: 把窗框或門框錨固於牆身的金屬片。
  related: [window-frame, structural-opening]
- en: louvre
  zh: 百葉
  synonyms: [louver, louvre window]
  zhSynonyms: [百葉窗, 百頁]
  definition: A set of sloping blades that lets air through while screening rain and view.
  definitionZh: 可通風並遮擋雨水及視線的一組傾斜葉片。
  related: [window, plant-room]
- en: skylight
  zh: 天窗
  synonyms: [rooflight]
  mainland: [采光顶]
  definition: A glazed opening in a roof that admits daylight.
  definitionZh: 設於屋頂、引入日光的玻璃開口。
  related: [atrium, laminated-glass]
- en: glazing
  zh: 玻璃裝配
  synonyms: [glazing works]
  zhSynonyms: [鑲玻璃, 玻璃工程]
  definition: The fitting of glass into frames, or the glass so fitted.
  definitionZh: 把玻璃鑲入框架的工作，亦指已鑲好的玻璃。
  related: [glazier, glazing-bead, setting-block]
- en: glazing bead
  zh: 玻璃壓條
  zhSynonyms: [玻璃線, 壓線]
  definition: A removable strip that holds a pane in its frame.
  definitionZh: 把玻璃固定於框內的可拆壓條。
  related: [glazing, gasket]
- en: float glass
  zh: 浮法玻璃
  synonyms: [annealed glass, clear glass]
  zhSynonyms: [退火玻璃]
  site: [清玻]
  definition: Ordinary flat glass formed on molten tin, which breaks into sharp shards.
  definitionZh: 在熔錫上成形的普通平板玻璃，破裂時形成鋒利碎片。
  related: [tempered-glass, tinted-glass]
- en: tempered glass
  zh: 強化玻璃
  synonyms: [toughened glass]
  zhSynonyms: [鋼化玻璃]
  definition: Glass strengthened by heating and rapid cooling, which shatters into small blunt pieces.
  definitionZh: 經加熱及急速冷卻而增強的玻璃，破裂時碎成細小鈍粒。
  related: [spontaneous-breakage, heat-strengthened-glass, laminated-glass]
- en: heat-strengthened glass
  zh: 熱強化玻璃
  synonyms: [HS glass]
  zhSynonyms: [半鋼化玻璃, 半強化玻璃]
  definition: Heat-treated glass with a strength between annealed and tempered glass, which breaks into large pieces.
  definitionZh: 強度介乎退火玻璃與強化玻璃之間的熱處理玻璃，破裂時成大塊。
  related: [tempered-glass, float-glass]
- en: laminated glass
  zh: 夾層玻璃
  zhSynonyms: [夾膠玻璃]
  definition: Two or more panes bonded by a plastic interlayer that retains the fragments after breakage.
  definitionZh: 以膠膜黏合兩片或以上的玻璃，破裂後碎片仍黏在膠膜上。
  related: [tempered-glass, balustrade]
- en: insulating glass unit
  zh: 中空玻璃
  abbreviations: [IGU, DGU]
  synonyms: [double glazing, double-glazed unit, insulated glass unit]
  zhSynonyms: [雙層玻璃, 雙層中空玻璃]
  definition: Panes sealed around a dry gas cavity to reduce heat transfer.
  definitionZh: 玻璃之間密封乾燥氣體層、以減少傳熱的組件。
  related: [low-e-glass, curtain-wall]
- en: low-e glass
  zh: 低輻射玻璃
  synonyms: [low-emissivity glass]
  zhSynonyms: [低輻射鍍膜玻璃]
  definition: Glass with a thin coating that reflects radiant heat while transmitting daylight.
  definitionZh: 鍍有薄膜、能反射輻射熱而讓日光透過的玻璃。
  related: [insulating-glass-unit, tinted-glass]
- en: wired glass
  zh: 鐵絲玻璃
  synonyms: [Georgian wired glass]
  zhSynonyms: [嵌絲玻璃]
  mainland: [夹丝玻璃]
  definition: Glass with an embedded wire mesh that holds it together when cracked.
  definitionZh: 內嵌鐵絲網、破裂後不易散落的玻璃。
  related: [vision-panel, laminated-glass]
- en: frosted glass
  zh: 磨砂玻璃
  synonyms: [obscure glass, sandblasted glass]
  mainland: [毛玻璃]
  definition: Glass with a roughened surface that passes light but obscures the view.
  definitionZh: 表面經磨粗、透光而不透視的玻璃。
  related: [fritted-glass, shower-cubicle]
- en: tinted glass
  zh: 有色玻璃
  synonyms: [body-tinted glass]
  zhSynonyms: [顏色玻璃]
  mainland: [着色玻璃]
  definition: Glass coloured throughout to reduce glare and solar heat.
  definitionZh: 整體着色以減少眩光及太陽熱力的玻璃。
  related: [low-e-glass, float-glass]
- en: fritted glass
  zh: 彩釉玻璃
  synonyms: [ceramic frit glass]
  definition: Glass with a ceramic pattern fired on to its surface.
  definitionZh: 表面燒附陶瓷釉圖案的玻璃。
  related: [spandrel, frosted-glass]
- en: glass block
  zh: 玻璃磚
  synonyms: [glass brick]
  definition: A hollow glass unit laid like masonry to form a translucent wall.
  definitionZh: 可像磚般砌成透光牆的空心玻璃塊。
  related: [blockwork, frosted-glass]
- en: mirror
  zh: 鏡
  zhSynonyms: [鏡子, 鏡面玻璃]
  definition: Glass with a reflective backing, fixed to walls or cabinets.
  definitionZh: 背面鍍有反光層、裝於牆身或櫃上的玻璃。
  related: [vanity-unit, float-glass]
- en: spontaneous breakage
  zh: 玻璃自爆
  synonyms: [nickel sulphide breakage]
  zhSynonyms: [自爆]
  definition: The shattering of tempered glass without impact, often caused by an expanding nickel sulphide inclusion.
  definitionZh: 強化玻璃未受撞擊而自行碎裂，常因硫化鎳雜質膨脹所致。
  related: [tempered-glass, heat-strengthened-glass]
- en: facade
  zh: 外立面
  synonyms: [façade]
  zhSynonyms: [立面, 外牆立面]
  definition: The outer face of a building, with its walls, windows and cladding.
  definitionZh: 建築物的外表，包括外牆、窗戶及覆蓋層。
  related: [curtain-wall, cladding, external-wall]
- en: curtain wall
  zh: 幕牆
  abbreviations: [CW]
  synonyms: [curtain walling, glass curtain wall]
  zhSynonyms: [玻璃幕牆]
  chapter: 123Q
  definition: A non-load-bearing outer wall of framed glass or panels hung from the structure.
  definitionZh: 懸掛於主結構、由框架及玻璃或面板組成的非承重外牆。
  related: [mullion, transom, spandrel, cast-in-embed]
- en: unitised curtain wall
  zh: 單元式幕牆
  synonyms: [unitized curtain wall, unitised system]
  definition: A curtain wall of factory-glazed panels that interlock when hung on site.
  definitionZh: 由廠製單元在現場掛裝及互扣而成的幕牆。
  related: [stick-system, curtain-wall]
- en: stick system
  zh: 構件式幕牆
  synonyms: [stick curtain wall]
  zhSynonyms: [框架式幕牆]
  definition: A curtain wall whose mullions, transoms and glass are assembled piece by piece on site.
  definitionZh: 在現場逐件安裝豎框、橫框及玻璃的幕牆。
  related: [unitised-curtain-wall, mullion]
- en: window wall
  zh: 玻璃外牆
  zhSynonyms: [窗牆]
  definition: Glazing that spans between floor slabs instead of passing in front of them.
  definitionZh: 裝於上下樓板之間、而非掛在樓板外的玻璃牆。
  related: [curtain-wall, glass-wall]
- en: glass wall
  zh: 玻璃牆
  mainland: [全玻幕墙]
  definition: A wall mainly of large glass panes, often stiffened by fins, used at lobbies and shopfronts.
  definitionZh: 主要由大塊玻璃組成的牆，常以玻璃肋加勁，多用於大堂及舖面。
  related: [glass-fin, spider-fitting]
- en: glass fin
  zh: 玻璃肋
  zhSynonyms: [玻璃鰭]
  definition: A glass strip set at right angles to a glass wall to resist wind load.
  definitionZh: 與玻璃牆成直角、用以抵抗風荷載的玻璃條。
  related: [glass-wall, mullion]
- en: spider fitting
  zh: 駁接爪
  synonyms: [spider bracket]
  site: [蜘蛛爪]
  definition: A stainless steel bracket whose arms hold glass panes by bolts at their corners.
  definitionZh: 以爪臂及螺栓在角位固定玻璃的不銹鋼配件。
  related: [glass-wall, glass-fin]
- en: mullion
  zh: 豎框
  zhSynonyms: [直框]
  site: [企料, 直料]
  mainland: [竖梃, 立柱]
  definition: A vertical framing member of a window or curtain wall.
  definitionZh: 窗或幕牆的垂直框架構件。
  related: [transom, curtain-wall]
- en: transom
  zh: 橫框
  site: [橫料]
  mainland: [横梃, 横梁]
  definition: A horizontal framing member between mullions.
  definitionZh: 豎框之間的水平框架構件。
  related: [mullion, curtain-wall]
- en: spandrel
  zh: 窗間牆
  synonyms: [spandrel panel]
  zhSynonyms: [拱肩, 層間板, 窗下牆]
  mainland: [窗槛墙]
  definition: The opaque part of a facade between the windows of one floor and the next.
  definitionZh: 外牆上下兩層窗戶之間的不透視部分。
  related: [curtain-wall, fritted-glass]
- en: cladding
  zh: 覆蓋層
  synonyms: [wall cladding]
  zhSynonyms: [外牆覆蓋層, 飾面板, 掛板]
  chapter: 123Q
  definition: Non-structural panels fixed over a wall or column for protection and appearance.
  definitionZh: 固定於牆或柱外、作保護及裝飾的非結構面板。
  related: [aluminium-cladding, stone-cladding]
- en: aluminium cladding
  zh: 鋁質覆蓋層
  synonyms: [aluminium panel]
  zhSynonyms: [鋁板飾面]
  site: [鋁板]
  mainland: [铝单板]
  definition: Coated aluminium sheet panels fixed to a supporting frame.
  definitionZh: 固定於支架上、表面有塗層的鋁板。
  related: [cladding, fluorocarbon-coating]
- en: aluminium composite panel
  zh: 鋁複合板
  abbreviations: [ACP]
  zhSynonyms: [鋁塑板]
  definition: A panel of two thin aluminium skins bonded to a plastic or mineral core.
  definitionZh: 由兩層薄鋁面夾着塑料或礦物芯的板材。
  related: [aluminium-cladding, cladding]
- en: stone cladding
  zh: 石材覆蓋層
  synonyms: [dry-fixed stone, granite cladding]
  zhSynonyms: [乾掛石]
  site: [掛石]
  mainland: [干挂石材, 石材幕墙]
  definition: Stone slabs hung on a wall with metal anchors.
  definitionZh: 以金屬錨件掛裝於牆身的石板。
  related: [marble, cladding, marble-worker]
- en: cast-in embed
  zh: 預埋件
  synonyms: [embed, cast-in anchor]
  site: [預埋碼]
  definition: A steel plate or channel cast into concrete for fixing brackets later.
  definitionZh: 預先澆築於混凝土內、供日後固定支架的鋼板或槽鋼。
  related: [curtain-wall, mullion, cast-in-channel]
- en: structural sealant
  zh: 結構密封膠
  synonyms: [structural silicone]
  zhSynonyms: [結構膠]
  mainland: [硅酮结构胶]
  definition: High-strength silicone that bonds glass to its frame and transfers wind load.
  definitionZh: 把玻璃黏結於框架並傳遞風荷載的高強度矽膠。
  related: [sealant, curtain-wall]
- en: sealant
  zh: 密封膠
  synonyms: [silicone sealant, mastic, caulking]
  zhSynonyms: [填縫膠, 矽膠, 密封劑, 填縫劑]
  site: [玻璃膠, 唧膠]
  mainland: [硅酮胶, 耐候胶]
  definition: A paste gunned into a joint that cures to a flexible, watertight seal.
  definitionZh: 注入接縫後固化成柔韌防水封口的膠料。
  related: [backer-rod, structural-sealant]
- en: backer rod
  zh: 泡棉條
  synonyms: [backing rod]
  zhSynonyms: [背襯條]
  mainland: [泡沫棒]
  definition: A foam cord pushed into a joint to control the depth of the sealant.
  definitionZh: 塞入接縫以控制密封膠深度的泡棉圓條。
  related: [sealant, gasket]
- en: gasket
  zh: 密封墊
  synonyms: [glazing gasket]
  zhSynonyms: [墊片, 膠條]
  site: [膠邊]
  definition: A preformed rubber seal compressed between two parts.
  definitionZh: 夾緊於兩個部件之間的預製橡膠密封件。
  related: [weatherstrip, glazing-bead]
- en: setting block
  zh: 玻璃墊塊
  zhSynonyms: [承托墊塊]
  definition: A small resilient block that supports the bottom edge of a pane.
  definitionZh: 承托玻璃底邊的小型彈性墊塊。
  related: [glazing, gasket]
- en: sunshade
  zh: 遮陽篷
  synonyms: [sun shading device, sun shading fin]
  zhSynonyms: [遮陽板, 遮陽裝置]
  definition: A fin or screen outside a window that blocks direct sun.
  definitionZh: 設於窗外、阻擋陽光直射的鰭板或屏障。
  related: [architectural-feature, louvre]
- en: precast facade
  zh: 預製外牆
  synonyms: [precast facade panel]
  zhSynonyms: [預製外牆板]
  definition: A factory-cast concrete wall panel, usually with its window frame cast in.
  definitionZh: 在工廠澆製的混凝土外牆板，通常已預埋窗框。
  related: [prefabrication, external-wall]
- en: anodising
  zh: 陽極氧化
  synonyms: [anodizing, anodised finish]
  zhSynonyms: [陽極處理]
  definition: An electrolytic treatment that thickens the protective oxide layer on aluminium.
  definitionZh: 以電解方法加厚鋁材表面氧化保護層的處理。
  related: [powder-coating, aluminium-window]
- en: powder coating
  zh: 粉末塗層
  zhSynonyms: [粉末噴塗]
  site: [焗粉, 噴粉]
  definition: A finish of dry powder sprayed electrostatically on to metal and baked.
  definitionZh: 以靜電把粉末噴上金屬再烘焗而成的塗層。
  related: [anodising, fluorocarbon-coating]
- en: fluorocarbon coating
  zh: 氟碳塗層
  abbreviations: [PVDF, PVF2]
  zhSynonyms: [氟碳噴塗]
  site: [氟碳油]
  definition: A baked, highly weather-resistant coating for external aluminium.
  definitionZh: 用於室外鋁材、耐候性高的烘焗塗層。
  related: [powder-coating, aluminium-cladding]
- en: hairline finish
  zh: 髮紋飾面
  synonyms: [brushed finish]
  zhSynonyms: [髮紋, 拉絲]
  definition: A metal finish of fine parallel lines, common on stainless steel.
  definitionZh: 金屬表面呈幼細平行紋理的飾面，常見於不銹鋼。
  related: [polished-finish, anodising]
- en: roof
  zh: 屋頂
  abbreviations: [R/F]
  synonyms: [roofing]
  zhSynonyms: [屋面, 天面]
  definition: The top covering of a building that keeps out sun and rain.
  definitionZh: 建築物頂部遮陽擋雨的部分。
  related: [flat-roof, pitched-roof, waterproofing]
- en: flat roof
  zh: 天台
  synonyms: [main roof, rooftop]
  zhSynonyms: [平屋頂, 平頂]
  mainland: [平屋面]
  definition: A nearly level roof laid to slight falls and often accessible.
  definitionZh: 大致水平、略帶去水斜度的屋頂，通常可供人進入。
  related: [fall, parapet, waterproofing-membrane]
- en: pitched roof
  zh: 斜屋頂
  synonyms: [sloping roof]
  zhSynonyms: [斜頂]
  site: [金字頂]
  mainland: [坡屋面]
  definition: A roof with slopes steep enough to shed rain quickly.
  definitionZh: 坡度足以讓雨水迅速流走的屋頂。
  related: [ridge, eaves, roof-tile]
- en: upper roof
  zh: 上層天台
  abbreviations: [UR/F]
  synonyms: [top roof]
  zhSynonyms: [高層天台]
  definition: The roof over stair hoods, tanks and plant rooms that stand on the main roof.
  definitionZh: 主天台上樓梯頂、水缸及機房的屋頂。
  related: [flat-roof, cat-ladder]
- en: eaves
  zh: 屋簷
  zhSynonyms: [簷口]
  mainland: [檐口]
  definition: The lower edge of a roof where it overhangs the wall.
  definitionZh: 屋頂伸出牆外的下緣。
  related: [pitched-roof, ridge]
- en: ridge
  zh: 屋脊
  definition: The top line where two roof slopes meet.
  definitionZh: 兩個屋頂斜面相交的最高線。
  related: [pitched-roof, eaves]
- en: roof tile
  zh: 屋瓦
  zhSynonyms: [瓦, 瓦片]
  definition: One of the overlapping clay or concrete units covering a pitched roof.
  definitionZh: 互相搭疊以覆蓋斜屋頂的陶瓦或混凝土瓦。
  related: [pitched-roof, ridge]
- en: metal roof sheeting
  zh: 金屬屋面板
  synonyms: [corrugated sheet, profiled metal sheet]
  zhSynonyms: [波紋金屬板]
  site: [坑板, 鋅鐵皮]
  mainland: [彩钢板]
  definition: Profiled steel or aluminium sheets used as a light roof covering.
  definitionZh: 用作輕型屋面的壓型鋼板或鋁板。
  related: [roof, flashing]
- en: coping
  zh: 壓頂
  synonyms: [coping stone]
  zhSynonyms: [牆帽, 牆頂蓋]
  definition: The capping on a wall or parapet that throws off rain.
  definitionZh: 蓋在牆頂或護牆頂、把雨水排開的構件。
  related: [parapet, drip-groove]
- en: flashing
  zh: 泛水
  zhSynonyms: [防雨板, 擋水片]
  definition: A strip of impervious material that keeps rain out of a roof or wall junction.
  definitionZh: 防止雨水滲入屋頂或牆身接合處的不透水片材。
  related: [upstand, roof]
- en: drip groove
  zh: 滴水槽
  synonyms: [drip, throating]
  zhSynonyms: [滴水線]
  definition: A groove under a projection that makes rain fall clear of the wall.
  definitionZh: 設於伸出物底部、使雨水滴落而不流向牆身的凹槽。
  related: [window-sill, coping]
- en: fall
  zh: 去水斜度
  synonyms: [laid to falls, drainage fall]
  site: [斜水]
  mainland: [排水坡度, 找坡]
  definition: The slight slope that carries water on a floor or roof to an outlet.
  definitionZh: 使地台或屋面的水流向去水口的輕微斜度。
  related: [screed, flat-roof]
- en: thermal insulation
  zh: 隔熱層
  synonyms: [insulation, heat insulation]
  zhSynonyms: [隔熱, 隔熱物料]
  mainland: [保温层]
  definition: A layer of low-conductivity material that slows heat flow.
  definitionZh: 減慢熱力傳遞的低導熱物料層。
  related: [extruded-polystyrene, mineral-wool]
- en: extruded polystyrene
  zh: 擠塑聚苯乙烯板
  abbreviations: [XPS]
  synonyms: [polystyrene insulation board]
  zhSynonyms: [擠塑板]
  definition: A rigid, water-resistant foam board commonly used to insulate flat roofs.
  definitionZh: 常用於天台隔熱的硬質耐水泡沫板。
  related: [thermal-insulation, flat-roof]
- en: mineral wool
  zh: 礦棉
  synonyms: [rock wool, stone wool]
  zhSynonyms: [岩棉]
  definition: Non-combustible mineral fibre used for heat, sound and fire insulation.
  definitionZh: 用於隔熱、隔音及防火的不可燃礦物纖維。
  related: [thermal-insulation, drywall]
- en: waterproofing
  zh: 防水工程
  synonyms: [waterproofing works]
  zhSynonyms: [防水]
  site: [做防水]
  definition: Work that stops water from passing through roofs, floors and walls.
  definitionZh: 防止水穿透屋頂、地台及牆身的工程。
  related: [waterproofing-membrane, ponding-test, water-seepage]
- en: waterproofing membrane
  zh: 防水膜
  synonyms: [waterproof membrane, sheet membrane]
  zhSynonyms: [防水層]
  mainland: [防水卷材]
  definition: A continuous impervious layer laid or coated on a surface.
  definitionZh: 鋪設或塗於表面的連續不透水層。
  related: [liquid-applied-membrane, bituminous-felt]
- en: liquid-applied membrane
  zh: 塗膜防水層
  synonyms: [liquid membrane, waterproof coating]
  zhSynonyms: [液體防水膜, 防水塗料]
  site: [防水油]
  definition: A brushed or sprayed coating that cures into a seamless waterproof film.
  definitionZh: 塗刷或噴塗後固化成無縫防水膜的塗層。
  related: [waterproofing-membrane, cementitious-waterproofing]
- en: cementitious waterproofing
  zh: 水泥基防水層
  synonyms: [waterproof slurry]
  zhSynonyms: [水泥基防水塗料]
  site: [防水漿]
  definition: A polymer-modified cement coating used in bathrooms, kitchens and tanks.
  definitionZh: 用於浴室、廚房及水缸的聚合物改性水泥塗層。
  related: [liquid-applied-membrane, bathroom]
- en: bituminous felt
  zh: 瀝青氈
  synonyms: [roofing felt, torch-on membrane]
  zhSynonyms: [油氈]
  site: [瀝青紙, 蠟青紙]
  mainland: [沥青卷材]
  definition: A bitumen-based roll material laid with lapped joints to waterproof roofs.
  definitionZh: 以搭接方式鋪設作屋面防水的瀝青卷材。
  related: [waterproofing-membrane, flat-roof]
- en: tanking
  zh: 地庫防水層
  synonyms: [basement waterproofing]
  mainland: [地下室防水]
  definition: A continuous barrier around a basement's walls and floor that resists groundwater pressure.
  definitionZh: 包覆地庫牆身及底板、抵禦地下水壓的連續防水層。
  related: [waterproofing-membrane, damp-proof-course]
- en: damp-proof course
  zh: 防潮層
  abbreviations: [DPC]
  zhSynonyms: [防濕層]
  definition: An impervious layer in a wall that stops ground moisture from rising.
  definitionZh: 設於牆身、阻止地下濕氣上升的不透水層。
  related: [vapour-barrier, cavity-wall]
- en: vapour barrier
  zh: 隔汽層
  synonyms: [vapor barrier, vapour control layer]
  zhSynonyms: [防潮膜]
  definition: A sheet that stops water vapour from entering insulation and condensing.
  definitionZh: 阻止水汽進入隔熱層而凝結的薄膜。
  related: [condensation, thermal-insulation]
- en: upstand
  zh: 擋水基
  synonyms: [concrete curb, water curb]
  site: [石屎壆]
  mainland: [反坎, 翻边]
  definition: A low raised edge that retains water or receives a turned-up membrane.
  definitionZh: 用以擋水或供防水膜上翻的矮壆。
  related: [threshold, waterproofing-membrane]
- en: ponding test
  zh: 蓄水測試
  synonyms: [flood test, flooding test, water ponding test]
  site: [浸水, 試水]
  mainland: [闭水试验, 蓄水试验]
  definition: A test in which a floor or roof is kept under water while the underside is checked for leaks.
  definitionZh: 在地台或天台蓄水一段時間，並檢查下方有否滲漏的測試。
  related: [waterproofing, water-spray-test]
- en: water spray test
  zh: 噴水測試
  synonyms: [watertightness test, hose test]
  site: [射水, 試水]
  mainland: [淋水试验]
  definition: A test in which windows or walls are sprayed from outside and checked for leaks inside.
  definitionZh: 從外向窗或牆噴水，並在室內檢查有否滲漏的測試。
  related: [ponding-test, water-seepage]
- en: polyurethane injection
  zh: 聚氨酯灌注
  synonyms: [PU injection, PU grouting]
  zhSynonyms: [高壓灌注]
  site: [打針]
  mainland: [聚氨酯注浆]
  definition: Pumping water-reactive resin into cracks in concrete to stop leaks.
  definitionZh: 把遇水反應的樹脂注入混凝土裂縫以止漏。
  related: [water-seepage, waterproofing]
- en: sunken slab
  zh: 下沉式樓板
  zhSynonyms: [沉箱式樓板, 下沉式地台]
  mainland: [降板, 沉箱]
  definition: A lowered slab under a bathroom or kitchen that keeps drain pipes within the flat.
  definitionZh: 浴室或廚房下降低的樓板，使排水管留在本單位內。
  related: [bathroom, structural-floor-level]
- en: finishes
  zh: 飾面
  synonyms: [finish, finishing works]
  zhSynonyms: [終飾, 裝修物料]
  mainland: [装饰面层]
  definition: The final visible coverings of floors, walls and ceilings.
  definitionZh: 地面、牆身及天花最終外露的面層。
  related: [finishes-schedule, plaster, tile, paint]
- en: brickwork
  zh: 磚砌體
  synonyms: [brick wall, bricklaying]
  zhSynonyms: [磚牆, 砌磚工程]
  site: [砌磚]
  definition: Walling made of bricks bedded in mortar.
  definitionZh: 以砂漿砌築磚塊而成的牆體。
  related: [brick, blockwork, bricklayer]
- en: brick
  zh: 磚
  synonyms: [clay brick]
  zhSynonyms: [磚塊, 紅磚]
  site: [磚頭]
  definition: A small rectangular walling unit of fired clay or concrete.
  definitionZh: 以燒製黏土或混凝土製成的小型長方砌牆塊。
  related: [brickwork, brick-bond]
- en: blockwork
  zh: 砌塊牆
  synonyms: [block wall, concrete block wall]
  zhSynonyms: [混凝土磚牆]
  site: [沙磚牆]
  mainland: [砌块砌体]
  definition: Walling made of solid or hollow concrete blocks.
  definitionZh: 以實心或空心混凝土砌塊築成的牆體。
  related: [lightweight-block, brickwork, wall-tie]
- en: lightweight block
  zh: 輕質磚
  synonyms: [aerated concrete block, AAC block]
  site: [輕磚]
  mainland: [加气混凝土砌块, 加气块]
  definition: A low-density block that reduces the weight of partitions.
  definitionZh: 可減輕間隔牆重量的低密度砌塊。
  related: [blockwork, partition, autoclaved-aerated-concrete]
- en: brick bond
  zh: 砌磚法
  synonyms: [bonding pattern]
  zhSynonyms: [砌合法]
  mainland: [组砌方式]
  definition: The pattern in which bricks overlap so that vertical joints are staggered.
  definitionZh: 磚塊互相搭疊、使豎縫錯開的排列方式。
  related: [brickwork, pointing]
- en: wall tie
  zh: 牆拉結件
  synonyms: [brick tie]
  zhSynonyms: [牆繫件]
  mainland: [拉结筋]
  definition: A metal strip or bar tying masonry to the structure or to another leaf.
  definitionZh: 把砌體連繫於結構或另一層牆身的金屬片或鋼筋。
  related: [blockwork, cavity-wall]
- en: pointing
  zh: 勾縫
  synonyms: [repointing]
  definition: Filling and shaping the exposed face of masonry joints with mortar.
  definitionZh: 以砂漿填補及修整砌體外露的灰縫。
  related: [brickwork, tile-grout]
- en: panel wall
  zh: 預製間隔牆板
  synonyms: [precast partition, lightweight panel wall]
  zhSynonyms: [板間牆]
  mainland: [轻质条板墙]
  definition: A partition built from storey-high precast planks.
  definitionZh: 以整層高的預製條板拼成的間隔牆。
  related: [partition, drywall]
- en: drywall
  zh: 石膏板間隔牆
  synonyms: [stud partition, gypsum board partition]
  zhSynonyms: [乾牆, 石膏板牆]
  mainland: [轻钢龙骨隔墙]
  definition: A light partition of boards screwed to a stud frame.
  definitionZh: 把板材以螺絲固定於骨架而成的輕型間隔牆。
  related: [gypsum-board, metal-stud]
- en: gypsum board
  zh: 石膏板
  synonyms: [plasterboard]
  mainland: [纸面石膏板]
  definition: A paper-faced board with a gypsum core, used for partitions and ceilings.
  definitionZh: 以石膏為芯、兩面覆紙的板材，用於間隔及天花。
  related: [drywall, false-ceiling]
- en: calcium silicate board
  zh: 矽酸鈣板
  mainland: [硅酸钙板]
  definition: A non-combustible, moisture-tolerant board for ceilings and fire-resisting enclosures.
  definitionZh: 不可燃而耐潮的板材，用於天花及耐火圍封。
  related: [gypsum-board, cement-board]
- en: cement board
  zh: 水泥板
  synonyms: [fibre cement board]
  zhSynonyms: [纖維水泥板]
  definition: A fibre-reinforced cement sheet suited to wet or external locations.
  definitionZh: 以纖維加強的水泥板材，適用於潮濕或室外位置。
  related: [calcium-silicate-board, drywall]
- en: metal stud
  zh: 輕鋼骨架
  synonyms: [steel stud]
  site: [企骨]
  mainland: [轻钢龙骨]
  definition: A thin galvanised steel channel forming the upright of a drywall frame.
  definitionZh: 用作石膏板牆豎向骨架的薄身鍍鋅槽鋼。
  related: [drywall, batten]
- en: plaster
  zh: 批盪
  synonyms: [plastering, plasterwork]
  zhSynonyms: [批蕩, 灰泥]
  mainland: [抹灰]
  definition: A mortar coat trowelled on to walls and ceilings to make them flat.
  definitionZh: 以灰匙抹於牆身及天花、使表面平整的砂漿層。
  related: [rendering, skim-coat, plasterer, spatterdash]
- en: rendering
  zh: 外牆批盪
  synonyms: [render, external render, cement render]
  zhSynonyms: [水泥批盪, 外牆批蕩]
  mainland: [外墙抹灰]
  definition: A cement and sand coat on an external wall, left as a finish or as a base for tiles or paint.
  definitionZh: 抹於外牆的水泥砂漿層，可作飾面或瓷磚及油漆的底層。
  related: [plaster, spatterdash, debonding]
- en: gypsum plaster
  zh: 石膏批盪
  zhSynonyms: [石膏灰泥]
  mainland: [抹灰石膏]
  definition: A smooth, quick-setting plaster for dry interiors.
  definitionZh: 用於乾爽室內、凝固快而表面平滑的批盪。
  related: [plaster, skim-coat]
- en: skim coat
  zh: 薄批盪
  synonyms: [skimming, skim coating]
  zhSynonyms: [面層批灰]
  site: [批灰]
  mainland: [刮腻子, 批腻子]
  definition: A very thin finishing layer that smooths a wall or ceiling for painting.
  definitionZh: 髹漆前使牆身或天花平滑的極薄面層。
  related: [putty, plaster, emulsion-paint]
- en: spatterdash
  zh: 撒沙仔
  synonyms: [spatter dash]
  site: [沙仔, 掟沙仔, 撒砂仔]
  mainland: [甩浆, 拉毛]
  definition: A rich cement and sand slurry thrown on to concrete to give plaster a key.
  definitionZh: 甩在混凝土面的濃水泥砂漿，使批盪易於黏附。
  related: [plaster, bonding-agent]
- en: bonding agent
  zh: 黏結劑
  synonyms: [bond coat]
  zhSynonyms: [黏合劑]
  mainland: [界面剂]
  definition: A liquid that improves the adhesion of new mortar to an existing surface.
  definitionZh: 增強新砂漿與原有表面黏結力的液劑。
  related: [spatterdash, debonding]
- en: metal lath
  zh: 批盪鐵網
  synonyms: [expanded metal lath, plaster mesh]
  zhSynonyms: [鋼網]
  mainland: [钢丝网, 钢板网]
  definition: Mesh embedded in plaster to support it and limit cracking at changes of background.
  definitionZh: 藏於批盪內的金屬網，用以承托批盪及減少不同底材交界處開裂。
  related: [plaster, corner-bead]
- en: corner bead
  zh: 護角條
  synonyms: [angle bead]
  site: [角條]
  mainland: [阳角条]
  definition: A metal or plastic strip that forms and protects an external plaster corner.
  definitionZh: 用以修直及保護批盪陽角的金屬或塑膠條。
  related: [plaster, tile-trim]
- en: screed
  zh: 地台批盪
  synonyms: [floor screed, screeding, cement sand screed, floor screeding]
  zhSynonyms: [砂漿底層, 沙漿底層, 地台批蕩]
  site: [盪地台]
  mainland: [找平层]
  definition: A cement and sand layer that brings a floor to level or to falls.
  definitionZh: 把地台找平或做出斜度的水泥砂漿層。
  related: [fall, self-levelling-compound, finished-floor-level]
- en: self-levelling compound
  zh: 自流平
  synonyms: [self-levelling screed]
  zhSynonyms: [自流平水泥]
  definition: A fluid mortar that spreads by itself into a smooth base for flooring.
  definitionZh: 能自行流動攤平、形成平滑地板底層的漿料。
  related: [screed, vinyl-flooring]
- en: terrazzo
  zh: 水磨石
  zhSynonyms: [磨石]
  site: [意大利批盪]
  definition: A finish of stone chips in cement or resin, ground and polished smooth.
  definitionZh: 把石粒混入水泥或樹脂，再打磨拋光而成的飾面。
  related: [shanghai-plaster, marble]
- en: Shanghai plaster
  zh: 上海批盪
  zhSynonyms: [洗石米, 水刷石]
  definition: A render of fine stone chips with the aggregate exposed to resemble masonry, seen on older buildings.
  definitionZh: 露出幼細石粒以模仿石材的批盪，見於舊式建築。
  related: [terrazzo, rendering]
- en: floor hardener
  zh: 地台硬化劑
  mainland: [地坪硬化剂]
  definition: A powder or liquid that makes a concrete floor resist abrasion and dusting.
  definitionZh: 使混凝土地台耐磨及不易起塵的粉料或液劑。
  related: [epoxy-flooring, car-park]
- en: epoxy flooring
  zh: 環氧樹脂地台
  synonyms: [epoxy floor coating]
  zhSynonyms: [環氧地台油]
  mainland: [环氧地坪]
  definition: A seamless resin floor finish that resists wear and chemicals.
  definitionZh: 耐磨及耐化學品的無縫樹脂地台飾面。
  related: [floor-hardener, self-levelling-compound]
- en: tile
  zh: 瓷磚
  synonyms: [tiling, wall tile, floor tile]
  zhSynonyms: [磁磚, 牆磚, 地磚, 階磚]
  site: [瓦仔]
  mainland: [面砖]
  definition: A thin fired slab bedded on a wall or floor as a finish.
  definitionZh: 鋪貼於牆身或地面作飾面的燒製薄板。
  related: [tile-adhesive, tile-grout, tiler, hollow-tile]
- en: ceramic tile
  zh: 陶瓷磚
  synonyms: [glazed tile, glazed ceramic tile]
  zhSynonyms: [釉面磚]
  site: [瓷片]
  definition: A fired clay tile, usually glazed, used mainly on internal walls.
  definitionZh: 以黏土燒製、通常上釉的磚，主要用於室內牆身。
  related: [homogeneous-tile, tile]
- en: homogeneous tile
  zh: 過底磚
  synonyms: [full-body porcelain tile, porcelain tile]
  zhSynonyms: [均質磚, 同質磚, 高溫磚]
  mainland: [通体砖]
  definition: A dense, low-absorption tile of the same composition throughout its thickness.
  definitionZh: 質地緻密、吸水率低、底面材質一致的磚。
  related: [ceramic-tile, non-slip-tile]
- en: mosaic tile
  zh: 紙皮石
  synonyms: [mosaic, glass mosaic]
  zhSynonyms: [馬賽克]
  mainland: [锦砖]
  definition: Small tiles supplied on sheets, widely used on Hong Kong external walls.
  definitionZh: 成張供應的小塊瓷磚或玻璃磚，廣泛用於香港樓宇外牆。
  related: [tile, rendering]
- en: non-slip tile
  zh: 防滑磚
  synonyms: [anti-slip tile, slip-resistant tile]
  zhSynonyms: [防滑地磚]
  definition: A floor tile textured to give grip when wet.
  definitionZh: 表面有紋理、濕水時仍能防滑的地磚。
  related: [nosing-tile, homogeneous-tile]
- en: nosing tile
  zh: 級咀磚
  zhSynonyms: [梯級磚, 級嘴磚]
  mainland: [踏步砖]
  definition: A grooved tile laid at the front edge of a step.
  definitionZh: 鋪於梯級前緣、帶防滑坑紋的磚。
  related: [nosing, non-slip-tile]
- en: tile adhesive
  zh: 瓷磚黏合劑
  zhSynonyms: [瓷磚膠]
  site: [膠沙, 膠砂]
  definition: A polymer-modified mortar for fixing tiles in a thin bed.
  definitionZh: 以薄層鋪貼瓷磚的聚合物改性砂漿。
  related: [tile, tile-grout]
- en: tile grout
  zh: 瓷磚填縫劑
  synonyms: [tile grouting, joint filler for tiles]
  zhSynonyms: [填縫料]
  site: [掃口, 掃口粉]
  mainland: [勾缝剂]
  definition: Fine mortar or resin that fills the joints between tiles.
  definitionZh: 填塞瓷磚之間縫隙的幼砂漿或樹脂。
  related: [tile-adhesive, tile-spacer]
- en: tile spacer
  zh: 瓷磚十字架
  site: [十字膠]
  mainland: [十字卡]
  definition: A small plastic cross that keeps tile joints even.
  definitionZh: 使磚縫闊度一致的小型塑膠十字件。
  related: [tile-grout, lippage]
- en: tile trim
  zh: 瓷磚修邊條
  synonyms: [edge trim]
  zhSynonyms: [收邊條, 收口條]
  definition: A profile that covers the exposed edge or corner of tiling.
  definitionZh: 遮蓋瓷磚外露邊緣或角位的型材。
  related: [corner-bead, mitre-joint]
- en: marble
  zh: 雲石
  zhSynonyms: [大理石]
  definition: A veined natural stone that takes a high polish, used for floors, walls and counters.
  definitionZh: 帶紋理、可高度拋光的天然石材，用於地面、牆身及枱面。
  related: [marble-worker, polished-finish, artificial-stone]
- en: artificial stone
  zh: 人造石
  synonyms: [engineered stone, reconstituted stone, quartz stone]
  zhSynonyms: [石英石]
  definition: Slabs made from crushed stone bound with resin or cement.
  definitionZh: 以樹脂或水泥黏合碎石製成的板材。
  related: [solid-surface, worktop]
- en: solid surface
  zh: 無縫石
  synonyms: [solid surfacing]
  zhSynonyms: [實體面材]
  definition: An acrylic and mineral sheet that can be joined without visible seams.
  definitionZh: 以亞加力及礦物粉製成、接駁後不見縫的板材。
  related: [artificial-stone, worktop]
- en: flamed finish
  zh: 火燒面
  zhSynonyms: [燒面]
  definition: A rough, slip-resistant stone surface produced with a flame.
  definitionZh: 以火焰燒成的粗糙防滑石材表面。
  related: [polished-finish, stone-cladding]
- en: polished finish
  zh: 光面
  zhSynonyms: [拋光面, 磨光面]
  definition: A glossy surface produced by progressively finer grinding.
  definitionZh: 經逐步細磨而成的光亮表面。
  related: [flamed-finish, marble]
- en: timber flooring
  zh: 木地板
  synonyms: [wood flooring, hardwood flooring, parquet]
  zhSynonyms: [實木地板]
  definition: A floor finish of solid wood strips or blocks.
  definitionZh: 以實木條或木塊鋪成的地面飾面。
  related: [engineered-wood-flooring, skirting]
- en: engineered wood flooring
  zh: 複合木地板
  synonyms: [engineered timber flooring]
  mainland: [实木复合地板]
  definition: Boards with a real wood surface on a stable layered core.
  definitionZh: 在多層穩定基材上覆以真木面層的地板。
  related: [timber-flooring, laminate-flooring]
- en: laminate flooring
  zh: 纖維地板
  zhSynonyms: [強化地板]
  mainland: [强化复合地板]
  definition: Fibreboard planks with a printed pattern and a hard wear layer.
  definitionZh: 以纖維板為芯、表面有印花及耐磨層的地板。
  related: [engineered-wood-flooring, vinyl-flooring]
- en: vinyl flooring
  zh: 膠地板
  synonyms: [vinyl tile, vinyl sheet, PVC flooring]
  zhSynonyms: [膠地蓆, 乙烯基地板]
  mainland: [塑胶地板]
  definition: Resilient PVC flooring in sheets, tiles or planks.
  definitionZh: 成卷、成塊或成條的彈性聚氯乙烯地板。
  related: [self-levelling-compound, carpet]
- en: carpet
  zh: 地毯
  synonyms: [carpet tile]
  zhSynonyms: [地氈]
  definition: A textile floor covering laid in rolls or tiles.
  definitionZh: 成卷或成塊鋪設的紡織地面覆蓋物。
  related: [vinyl-flooring, raised-floor]
- en: raised floor
  zh: 架空地台
  synonyms: [raised access floor, access floor]
  zhSynonyms: [升高地台, 活動地台]
  mainland: [架空地板]
  definition: Removable floor panels on pedestals that leave a space for cables or air.
  definitionZh: 以支座架起的可拆地板，下方可走線或送風。
  related: [carpet, finished-floor-level]
- en: skirting
  zh: 牆腳線
  synonyms: [skirting board, baseboard]
  zhSynonyms: [地腳線]
  site: [腳線]
  mainland: [踢脚线]
  definition: A strip along the foot of a wall that protects it and covers the floor joint.
  definitionZh: 沿牆腳裝設、保護牆身並遮蓋地板接縫的飾條。
  related: [dado, timber-flooring]
- en: dado
  zh: 牆裙
  synonyms: [wainscot]
  zhSynonyms: [護牆板]
  definition: The lower part of a wall when given a different, more durable finish.
  definitionZh: 牆身下部採用不同而較耐用飾面的部分。
  related: [skirting, wall-panelling]
- en: ceiling
  zh: 天花
  zhSynonyms: [天花板]
  mainland: [顶棚, 天棚]
  definition: The overhead surface of a room.
  definitionZh: 房間頂部的表面。
  related: [false-ceiling, soffit]
- en: false ceiling
  zh: 假天花
  synonyms: [suspended ceiling, drop ceiling]
  zhSynonyms: [懸掛式天花, 吊頂]
  definition: A ceiling hung below the slab to conceal services.
  definitionZh: 懸吊於樓板下、用以遮蔽屋宇設備的天花。
  related: [ceiling-tile, access-panel, reflected-ceiling-plan]
- en: ceiling tile
  zh: 天花板塊
  synonyms: [ceiling panel]
  zhSynonyms: [天花嵌板]
  mainland: [吊顶板, 扣板]
  definition: A removable mineral fibre or metal panel held in a ceiling grid.
  definitionZh: 置於天花骨架上、可拆下的礦棉或金屬板。
  related: [false-ceiling, acoustic-panel]
- en: bulkhead
  zh: 假陣
  synonyms: [ceiling bulkhead]
  zhSynonyms: [假樑]
  definition: A boxed-down part of a ceiling that hides pipes or ducts.
  definitionZh: 天花局部向下包封、用以遮蔽喉管或風槽的部分。
  related: [false-ceiling, light-trough]
- en: cornice
  zh: 天花線
  synonyms: [coving, crown moulding]
  zhSynonyms: [天花角線]
  mainland: [顶角线]
  definition: A moulding along the junction of wall and ceiling.
  definitionZh: 沿牆身與天花交界裝設的飾線。
  related: [ceiling, skirting]
- en: soffit
  zh: 底面
  synonyms: [slab soffit]
  zhSynonyms: [拱腹]
  site: [樓面底]
  mainland: [板底]
  definition: The underside of a slab, beam, stair or arch.
  definitionZh: 樓板、樑、樓梯或拱的底部表面。
  related: [ceiling, drip-groove]
- en: light trough
  zh: 燈槽
  synonyms: [lighting cove, light cove]
  definition: A recess that hides lamps to give indirect light.
  definitionZh: 隱藏燈具以提供間接照明的凹槽。
  related: [false-ceiling, pelmet]
- en: pelmet
  zh: 窗簾盒
  synonyms: [curtain box]
  zhSynonyms: [窗簾槽]
  definition: A box or recess that conceals a curtain track.
  definitionZh: 遮蔽窗簾路軌的盒或凹槽。
  related: [blind, light-trough]
- en: paint
  zh: 油漆
  synonyms: [painting, paintwork]
  zhSynonyms: [髹漆, 漆料]
  site: [油, 油油]
  mainland: [涂料]
  definition: A pigmented liquid that dries to a protective and decorative film.
  definitionZh: 乾後形成保護及裝飾薄膜的含顏料液體。
  related: [primer, emulsion-paint, painter-and-decorator]
- en: emulsion paint
  zh: 乳膠漆
  synonyms: [emulsion, latex paint]
  definition: Water-based paint for plastered walls and ceilings.
  definitionZh: 用於批盪牆身及天花的水性油漆。
  related: [paint, skim-coat]
- en: enamel paint
  zh: 磁漆
  synonyms: [synthetic paint, gloss paint]
  zhSynonyms: [瓷漆]
  site: [磁油]
  definition: Paint that dries to a hard, glossy film, used on metal and wood.
  definitionZh: 乾後堅硬有光澤的油漆，用於金屬及木材。
  related: [paint, thinner]
- en: primer
  zh: 底漆
  synonyms: [priming coat, sealer]
  site: [底油]
  definition: The first coat, which seals a surface and helps later coats adhere.
  definitionZh: 封閉表面並幫助其後塗層黏附的第一層油漆。
  related: [undercoat, finishing-coat]
- en: undercoat
  zh: 中層漆
  synonyms: [intermediate coat]
  zhSynonyms: [內塗層]
  mainland: [中间漆, 中涂]
  definition: A coat between primer and finish that builds thickness and opacity.
  definitionZh: 底漆與面漆之間、用以增加厚度及遮蓋力的塗層。
  related: [primer, finishing-coat]
- en: finishing coat
  zh: 面漆
  synonyms: [top coat, finish coat]
  site: [面油]
  definition: The last coat of paint, giving the final colour and sheen.
  definitionZh: 決定最終顏色及光澤的最後一層油漆。
  related: [primer, undercoat]
- en: texture paint
  zh: 紋理漆
  synonyms: [textured coating, texture spray paint]
  zhSynonyms: [浮雕漆]
  mainland: [质感涂料]
  definition: A thick coating sprayed or rolled to a raised pattern, common on external walls.
  definitionZh: 噴塗或滾塗成凹凸紋理的厚質塗料，常用於外牆。
  related: [paint, rendering]
- en: varnish
  zh: 清漆
  site: [光油]
  definition: A transparent coating that protects wood while showing its grain.
  definitionZh: 保護木材而顯露木紋的透明塗料。
  related: [lacquer, veneer]
- en: lacquer
  zh: 硝基漆
  synonyms: [clear lacquer]
  site: [叻架, 力架]
  definition: A fast-drying solvent-based finish for joinery and furniture.
  definitionZh: 用於木器及傢俬的快乾溶劑型塗料。
  related: [varnish, thinner]
- en: limewash
  zh: 灰水
  synonyms: [whitewash]
  zhSynonyms: [石灰水]
  site: [掃灰水]
  definition: A thin white coating of slaked lime and water.
  definitionZh: 以熟石灰加水調成的稀薄白色塗料。
  related: [emulsion-paint, paint]
- en: putty
  zh: 填泥
  synonyms: [filler, wall putty]
  zhSynonyms: [油灰, 填補料]
  site: [灰]
  mainland: [腻子]
  definition: A paste for filling small holes and unevenness before painting.
  definitionZh: 髹漆前用以填平小孔及凹凸的膏狀物料。
  related: [skim-coat, sandpaper]
- en: thinner
  zh: 稀釋劑
  synonyms: [paint thinner]
  site: [天拿水]
  mainland: [香蕉水, 稀料]
  definition: A flammable solvent for diluting paint and cleaning tools.
  definitionZh: 用以稀釋油漆及清洗工具的易燃溶劑。
  related: [lacquer, enamel-paint]
- en: sandpaper
  zh: 砂紙
  synonyms: [abrasive paper]
  zhSynonyms: [沙紙]
  definition: Abrasive-coated paper for smoothing surfaces between coats.
  definitionZh: 表面附有磨料、用以磨平各層塗層的紙。
  related: [putty, paint]
- en: masking tape
  zh: 皺紋膠紙
  zhSynonyms: [遮蔽膠紙]
  mainland: [美纹纸]
  definition: Easily removed paper tape that keeps paint or sealant off adjoining surfaces.
  definitionZh: 易於撕除的紙膠帶，防止油漆或密封膠沾污毗鄰表面。
  related: [paint, sealant]
- en: wallpaper
  zh: 牆紙
  synonyms: [wall covering]
  mainland: [壁纸]
  definition: Decorative paper or vinyl pasted on to walls.
  definitionZh: 裱貼於牆身的裝飾紙或膠面紙。
  related: [skim-coat, wall-panelling]
- en: acoustic panel
  zh: 吸音板
  synonyms: [sound-absorbing panel]
  mainland: [吸声板]
  definition: A porous or perforated panel that reduces reverberation in a room.
  definitionZh: 減少室內迴響的多孔或穿孔板。
  related: [mineral-wool, wall-panelling]
- en: chamfer
  zh: 倒角
  synonyms: [bevel]
  zhSynonyms: [斜角, 削角]
  definition: A narrow sloping face that replaces a sharp edge.
  definitionZh: 切去尖角後形成的窄斜面。
  related: [mitre-joint, corner-bead]
- en: shadow gap
  zh: 凹縫
  synonyms: [recessed joint, shadow line]
  zhSynonyms: [陰影縫]
  mainland: [工艺缝]
  definition: A deliberate narrow recess between two finishes.
  definitionZh: 兩種飾面之間刻意留出的窄凹槽。
  related: [skirting, wall-panelling]
- en: mitre joint
  zh: 斜角接口
  synonyms: [mitre, miter joint]
  zhSynonyms: [斜接]
  mainland: [碰角]
  definition: A corner joint in which both pieces are cut at an angle, usually 45 degrees.
  definitionZh: 兩件物料各切成斜角（通常為45度）後拼合的角位接口。
  related: [architrave, tile-trim]
- en: fitting-out
  zh: 裝修工程
  synonyms: [fit-out, fitting-out works, decoration works]
  zhSynonyms: [裝修, 室內裝修]
  mainland: [精装修, 装饰装修]
  definition: Installing partitions, finishes and fittings to make an interior ready for use.
  definitionZh: 安裝間隔、飾面及裝置，使室內空間可供使用的工程。
  related: [bare-shell, renovation, interior-design]
- en: renovation
  zh: 翻新工程
  synonyms: [refurbishment]
  zhSynonyms: [翻新, 翻修]
  mainland: [改造]
  definition: Renewing the worn finishes and installations of an existing building.
  definitionZh: 更新現有建築物殘舊飾面及裝置的工程。
  related: [fitting-out, adaptive-reuse]
- en: interior design
  zh: 室內設計
  abbreviations: [ID]
  definition: The design of the layout, finishes, lighting and furniture inside a building.
  definitionZh: 對建築物內部布局、飾面、照明及傢俬的設計。
  related: [interior-designer, fitting-out]
- en: bare shell
  zh: 清水房
  synonyms: [shell and core, bare shell condition]
  zhSynonyms: [清水樓, 毛坯]
  mainland: [毛坯房]
  definition: Premises handed over without internal finishes or fittings.
  definitionZh: 交付時未有室內飾面及裝置的處所。
  related: [fitting-out, reinstatement]
- en: reinstatement
  zh: 還原工程
  synonyms: [reinstatement works]
  zhSynonyms: [恢復原狀, 修復工程]
  site: [還原]
  definition: Returning premises or a disturbed surface to its original condition.
  definitionZh: 把處所或受工程影響的表面回復原狀。
  related: [bare-shell, rectification]
- en: joinery
  zh: 細木工程
  synonyms: [woodwork, millwork]
  zhSynonyms: [木器, 細木工]
  mainland: [木作]
  definition: Finished woodwork such as doors, cabinets and panelling.
  definitionZh: 門、櫃及牆板等精製木作。
  related: [joiner, veneer, built-in-furniture]
- en: built-in furniture
  zh: 入牆傢俬
  synonyms: [fitted furniture]
  zhSynonyms: [嵌入式家具, 訂造傢俬]
  mainland: [定制家具]
  definition: Furniture made to fit a space and fixed in position.
  definitionZh: 按空間訂造並固定安裝的傢俬。
  related: [wardrobe, joinery]
- en: kitchen cabinet
  zh: 廚櫃
  synonyms: [kitchen cupboard]
  zhSynonyms: [櫥櫃]
  definition: A fitted floor or wall cupboard in a kitchen.
  definitionZh: 固定於廚房的地櫃或吊櫃。
  related: [worktop, drawer-runner]
- en: wardrobe
  zh: 衣櫃
  synonyms: [closet]
  definition: A tall cupboard for clothes.
  definitionZh: 存放衣物的高櫃。
  related: [built-in-furniture, bedroom]
- en: worktop
  zh: 枱面
  synonyms: [countertop, counter top]
  zhSynonyms: [檯面, 工作枱面]
  definition: The working surface on top of base cabinets.
  definitionZh: 地櫃頂部供操作的面板。
  related: [kitchen-cabinet, solid-surface]
- en: vanity unit
  zh: 洗手盆櫃
  synonyms: [vanity counter, basin cabinet]
  zhSynonyms: [面盆櫃]
  mainland: [浴室柜]
  definition: A bathroom cabinet or counter that holds a washbasin.
  definitionZh: 承托洗手盆的浴室櫃或枱。
  related: [bathroom, mirror]
- en: shower cubicle
  zh: 淋浴間
  synonyms: [shower enclosure]
  site: [企缸]
  mainland: [淋浴房]
  definition: A screened compartment for showering while standing.
  definitionZh: 以浴屏圍成、供站立淋浴的間格。
  related: [bathroom, tempered-glass]
- en: toilet cubicle
  zh: 廁格
  synonyms: [toilet partition]
  mainland: [卫生间隔断]
  definition: A partitioned compartment containing one water closet.
  definitionZh: 以間隔板圍成、設有一個坐廁的間格。
  related: [toilet, plastic-laminate]
- en: movable partition
  zh: 活動間隔
  synonyms: [operable wall, sliding folding partition]
  zhSynonyms: [活動屏風, 活動間牆]
  mainland: [活动隔断]
  definition: Track-hung panels that can be moved to divide or combine rooms.
  definitionZh: 懸掛於路軌、可移動以分隔或打通房間的屏板。
  related: [partition, folding-door]
- en: wall panelling
  zh: 牆身飾板
  synonyms: [wall panel]
  zhSynonyms: [牆板]
  mainland: [护墙板]
  definition: Decorative boards lining an internal wall.
  definitionZh: 鋪裝於室內牆身的裝飾板。
  related: [veneer, batten]
- en: veneer
  zh: 木皮
  synonyms: [wood veneer, timber veneer]
  zhSynonyms: [薄木飾面]
  mainland: [木饰面]
  definition: A thin slice of decorative wood glued to a board.
  definitionZh: 黏貼於板材表面的裝飾用薄木片。
  related: [plastic-laminate, varnish]
- en: plastic laminate
  zh: 膠板
  abbreviations: [HPL]
  synonyms: [high-pressure laminate, Formica]
  zhSynonyms: [防火膠板]
  mainland: [防火板]
  definition: A hard decorative sheet of resin-impregnated paper bonded to boards.
  definitionZh: 以浸漬樹脂紙壓製、貼於板材表面的硬質裝飾片。
  related: [veneer, contact-adhesive]
- en: blockboard
  zh: 木芯板
  zhSynonyms: [大芯板]
  mainland: [细木工板]
  definition: A board with a core of timber strips between veneers.
  definitionZh: 以木條拼成芯、兩面貼薄木片的板材。
  related: [particleboard, joinery]
- en: medium-density fibreboard
  zh: 中密度纖維板
  abbreviations: [MDF]
  zhSynonyms: [中纖板]
  mainland: [密度板]
  definition: A smooth, uniform board of wood fibres bonded with resin.
  definitionZh: 以樹脂黏合木纖維製成、平滑均勻的板材。
  related: [particleboard, blockboard]
- en: particleboard
  zh: 刨花板
  synonyms: [chipboard]
  site: [蔗渣板]
  mainland: [颗粒板]
  definition: A low-cost board of wood chips pressed with resin.
  definitionZh: 以木屑加樹脂壓製的廉價板材。
  related: [medium-density-fibreboard, edge-banding]
- en: batten
  zh: 木條
  synonyms: [timber batten, furring]
  site: [木骨]
  mainland: [木龙骨]
  definition: A small timber strip to which boards or panels are fixed.
  definitionZh: 供固定板材或飾板的小截面木料。
  related: [wall-panelling, metal-stud]
- en: edge banding
  zh: 封邊條
  synonyms: [edging]
  zhSynonyms: [封邊]
  definition: A thin strip glued over the cut edge of a board.
  definitionZh: 黏貼於板材切邊的薄條。
  related: [lipping, particleboard]
- en: blind
  zh: 窗簾
  synonyms: [window blind, roller blind, venetian blind]
  zhSynonyms: [捲簾, 百葉簾]
  definition: An adjustable screen of fabric or slats inside a window.
  definitionZh: 裝於窗內側、可調節的布簾或葉片簾。
  related: [pelmet, sunshade]
- en: signage
  zh: 指示牌
  synonyms: [wayfinding signs]
  zhSynonyms: [標誌牌]
  site: [水牌]
  mainland: [标识标牌]
  definition: The signs that identify places and direct people in a building.
  definitionZh: 在建築物內標示地點及指引方向的標誌。
  related: [lobby, shopfront]
- en: letter box
  zh: 信箱
  synonyms: [mailbox]
  zhSynonyms: [郵箱]
  mainland: [信报箱]
  definition: A lockable box for a unit's mail, usually grouped in the entrance lobby.
  definitionZh: 供各單位收取郵件的有鎖箱，通常集中設於入口大堂。
  related: [lobby, flat]
- en: grab bar
  zh: 扶手杆
  synonyms: [grab rail]
  zhSynonyms: [安全扶手]
  mainland: [安全抓杆]
  definition: A fixed bar that supports a person using a toilet, bath or shower.
  definitionZh: 供人如廁或沐浴時借力的固定杆。
  related: [handrail, toilet-cubicle]
- en: contact adhesive
  zh: 萬能膠
  synonyms: [contact cement]
  zhSynonyms: [接觸型黏合劑]
  definition: Glue spread on both surfaces that bonds at once when they are pressed together.
  definitionZh: 塗於兩個表面、壓合後即時黏牢的膠。
  related: [plastic-laminate, pva-glue]
- en: PVA glue
  zh: 白膠漿
  synonyms: [white glue, wood glue]
  mainland: [白乳胶]
  definition: A water-based adhesive for wood and other porous materials.
  definitionZh: 用於木材及其他多孔物料的水性黏合劑。
  related: [contact-adhesive, joinery]
- en: expanding foam
  zh: 發泡填縫劑
  synonyms: [PU foam, polyurethane foam]
  site: [發泡膠]
  mainland: [发泡剂]
  definition: Aerosol foam that swells to fill gaps around frames and pipes.
  definitionZh: 噴出後膨脹、填塞框邊及喉管周圍空隙的泡沫。
  related: [sealant, door-frame]
- en: nail
  zh: 釘
  zhSynonyms: [鐵釘, 釘子]
  definition: A pointed metal pin driven in with a hammer or nail gun.
  definitionZh: 以鎚或釘槍打入的尖頭金屬緊固件。
  related: [screw, batten]
- en: screw
  zh: 螺絲
  zhSynonyms: [螺釘]
  definition: A threaded fastener turned into wood, metal or a plug.
  definitionZh: 旋入木材、金屬或膠塞的有螺紋緊固件。
  related: [wall-plug, nail]
- en: rivet
  zh: 鉚釘
  synonyms: [blind rivet, pop rivet]
  site: [拉釘, 窩釘]
  definition: A pin deformed after insertion to join thin parts permanently.
  definitionZh: 穿入後壓至變形、以永久連接薄件的釘。
  related: [friction-stay, screw]
- en: wall plug
  zh: 膠塞
  synonyms: [plastic plug, Rawlplug]
  mainland: [膨胀管, 胀塞]
  definition: A plastic sleeve that expands in a drilled hole to grip a screw.
  definitionZh: 在鑽孔內脹開以咬緊螺絲的塑膠套。
  related: [screw, drilling]
- en: water seepage
  zh: 滲水
  synonyms: [water leakage, leakage, leak]
  zhSynonyms: [滲漏]
  site: [漏水]
  definition: Water passing through a wall, slab or window because of failed waterproofing or pipework.
  definitionZh: 因防水層或喉管失效，水穿過牆身、樓板或窗戶的現象。
  related: [waterproofing, ponding-test, polyurethane-injection]
- en: debonding
  zh: 脫黏
  synonyms: [loss of adhesion]
  zhSynonyms: [剝離, 鬆脫]
  site: [甩底]
  mainland: [脱粘]
  definition: Separation of plaster or tiles from their background.
  definitionZh: 批盪或瓷磚與底層分離的現象。
  related: [hollow-tile, hammer-tapping-test]
- en: hollow tile
  zh: 空鼓磚
  synonyms: [hollow sound, drummy tile, hollowness]
  zhSynonyms: [空鼓]
  site: [空心磚]
  definition: A tile with a void behind it, which sounds hollow when tapped.
  definitionZh: 背後有空隙、敲擊時發出空洞聲的瓷磚。
  related: [debonding, hammer-tapping-test]
- en: hammer tapping test
  zh: 敲擊測試
  synonyms: [tapping test, hammer tapping]
  zhSynonyms: [錘敲測試]
  mainland: [空鼓检查]
  definition: Tapping a finish and listening for the hollow sound of debonded areas.
  definitionZh: 輕敲飾面，憑空洞聲找出脫黏位置的檢查。
  related: [hollow-tile, debonding]
- en: efflorescence
  zh: 泛鹼
  zhSynonyms: [白華, 鹽析]
  mainland: [返碱, 泛霜]
  definition: White salts left on a surface when moisture from masonry or concrete evaporates.
  definitionZh: 砌體或混凝土內的水分蒸發後，在表面留下的白色鹽分。
  related: [water-seepage, mould]
- en: blistering
  zh: 起泡
  synonyms: [bubbling]
  mainland: [鼓泡]
  definition: Bubbles in paint or a membrane caused by trapped moisture or air.
  definitionZh: 油漆或防水膜因困住水分或空氣而鼓起。
  related: [peeling, waterproofing-membrane]
- en: peeling
  zh: 油漆剝落
  synonyms: [flaking, paint peeling]
  zhSynonyms: [脫皮]
  site: [甩油, 甩皮]
  mainland: [起皮]
  definition: Paint coming away in sheets or flakes through damp or poor preparation.
  definitionZh: 油漆因潮濕或底層處理不善而成片脫落。
  related: [blistering, primer]
- en: crazing
  zh: 龜裂
  synonyms: [map cracking]
  zhSynonyms: [網狀裂紋]
  definition: A network of fine, shallow cracks in plaster, glaze or concrete.
  definitionZh: 批盪、釉面或混凝土表面的網狀幼細淺裂紋。
  related: [plaster, debonding]
- en: mould
  zh: 霉菌
  synonyms: [mold, mildew]
  zhSynonyms: [黴菌]
  site: [發霉]
  definition: Fungal growth that stains persistently damp surfaces.
  definitionZh: 在長期潮濕的表面滋生並造成污漬的真菌。
  related: [condensation, water-seepage]
- en: condensation
  zh: 冷凝
  zhSynonyms: [凝結水, 冷凝水]
  site: [倒汗水]
  mainland: [结露]
  definition: Water forming where humid air meets a cold surface.
  definitionZh: 潮濕空氣遇上冷表面而凝成水的現象。
  related: [vapour-barrier, mould]
- en: lippage
  zh: 瓷磚高低差
  synonyms: [tile lippage]
  site: [起級]
  mainland: [接缝高低差]
  definition: A step between the edges of adjoining tiles or stones.
  definitionZh: 相鄰瓷磚或石材邊緣之間的高低差。
  related: [tile, tile-spacer]
- en: warping
  zh: 翹曲
  synonyms: [bowing]
  zhSynonyms: [彎曲變形]
  definition: Distortion of a door, board or tile out of its flat plane.
  definitionZh: 門扇、板材或瓷磚變形而不再平直。
  related: [timber-flooring, door-leaf]
- en: colour variation
  zh: 色差
  synonyms: [colour difference, tonality]
  site: [陰陽色]
  definition: A visible difference of shade between pieces or areas meant to match.
  definitionZh: 本應同色的物料或範圍之間可見的顏色差異。
  related: [sample-board, touch-up]
- en: out of plumb
  zh: 不垂直
  synonyms: [off plumb]
  zhSynonyms: [垂直度偏差]
  definition: Leaning away from true vertical.
  definitionZh: 偏離真正垂直方向的狀態。
  related: [alignment, workmanship]
- en: scratch
  zh: 刮痕
  synonyms: [scratch mark]
  zhSynonyms: [花痕]
  site: [刮花]
  mainland: [划痕]
  definition: A line of surface damage on glass, metal or another finish.
  definitionZh: 玻璃、金屬或其他飾面上的線狀表面損傷。
  related: [touch-up, protection-of-finished-work]
- en: termite
  zh: 白蟻
  synonyms: [white ant]
  definition: An insect that eats timber from within, damaging doors, floors and roofs.
  definitionZh: 從內部蛀食木材、損壞門、地板及屋頂的昆蟲。
  related: [timber-flooring, joinery]
- en: touch-up
  zh: 修飾
  synonyms: [touching up]
  zhSynonyms: [補油]
  site: [執油]
  mainland: [补漆]
  definition: Small local repairs to paint or other finishes.
  definitionZh: 對油漆或其他飾面作小範圍修補。
  related: [defects-list, scratch]
- en: basement
  zh: 地庫
  abbreviations: [B/F]
  synonyms: [basement floor]
  zhSynonyms: [地牢, 地庫層]
  mainland: [地下室]
  chapter: 123F
  definition: A storey wholly or partly below ground level.
  definitionZh: 全部或部分位於地面以下的樓層。
  related: [storey, tanking, car-park]
- en: headroom
  zh: 淨空高度
  synonyms: [clear headroom, clear height, ceiling height]
  zhSynonyms: [通行高度, 淨高]
  site: [樓底]
  definition: The clear vertical distance from a floor or stair to the lowest obstruction above it.
  definitionZh: 由地面或梯級至上方最低障礙物的垂直淨距離。
  related: [storey-height, false-ceiling]
- en: step
  zh: 梯級
  synonyms: [stair step]
  zhSynonyms: [級]
  mainland: [踏步, 台阶]
  definition: One tread and its riser in a stair or at a change of level.
  definitionZh: 樓梯或高低差位置中，由一塊踏板及一塊豎板組成的一級。
  related: [tread, stair-riser, staircase]
- en: fair-faced concrete
  zh: 清水混凝土
  synonyms: [fair-faced finish, exposed concrete]
  site: [清水石屎]
  definition: Concrete cast to a high surface standard and left without plaster or tiles.
  definitionZh: 表面澆築得平整美觀、不加批盪或瓷磚的混凝土。
  related: [formwork, tie-hole, finishes]
- en: penthouse
  zh: 頂層單位
  synonyms: [penthouse flat]
  zhSynonyms: [頂層特色單位]
  mainland: [顶层公寓]
  definition: A flat on the top floor of a building, often larger than the rest and with its own roof terrace.
  definitionZh: 位於大廈頂層的單位，面積通常較大，並常連私人天台或平台。
  related: [flat, duplex]
- en: studio flat
  zh: 開放式單位
  synonyms: [studio, studio apartment]
  mainland: [开间]
  definition: A flat whose living and sleeping areas share one room.
  definitionZh: 起居與睡眠空間同在一室、不設獨立睡房的單位。
  related: [flat, open-kitchen]
- en: master bedroom
  zh: 主人房
  abbreviations: [MBR]
  zhSynonyms: [主人睡房]
  mainland: [主卧]
  definition: The largest bedroom of a home, often with its own bathroom.
  definitionZh: 住宅內最大的睡房，常附設獨立浴室。
  related: [bedroom, bathroom]
- en: office
  zh: 辦公室
  zhSynonyms: [寫字樓]
  definition: A room or premises used for clerical, professional or administrative work.
  definitionZh: 用作文書、專業或行政工作的房間或處所。
  related: [commercial-building, raised-floor, pantry]
- en: shopping mall
  zh: 商場
  synonyms: [shopping centre, shopping arcade]
  zhSynonyms: [購物中心]
  definition: A building or podium of shops arranged along shared internal walkways.
  definitionZh: 商舖沿共用室內通道排列的建築物或平台樓層。
  related: [podium, shopfront, atrium]
- en: changing room
  zh: 更衣室
  synonyms: [locker room]
  definition: A room for changing clothes, usually with lockers and showers.
  definitionZh: 供更換衣服的房間，通常設有貯物櫃及淋浴設備。
  related: [clubhouse, shower-cubicle]
- en: swimming pool
  zh: 游泳池
  synonyms: [pool]
  zhSynonyms: [泳池]
  definition: A waterproofed tank for swimming, served by a filtration and disinfection plant.
  definitionZh: 供游泳用、配有過濾及消毒設備的防水水池。
  related: [clubhouse, waterproofing]
- en: parking space
  zh: 泊車位
  synonyms: [car parking space, parking bay]
  zhSynonyms: [車位, 停車位]
  definition: A marked area for parking one vehicle.
  definitionZh: 劃定供停泊一輛車的位置。
  related: [car-park, loading-and-unloading-bay]
- en: loading and unloading bay
  zh: 上落客貨車位
  abbreviations: [L/UL]
  synonyms: [loading and unloading space]
  zhSynonyms: [上落客貨處, 上落貨區]
  site: [上落貨位]
  mainland: [装卸车位]
  definition: A space within a development where vehicles stop to load or unload.
  definitionZh: 發展項目內供車輛停下上落客貨的位置。
  related: [parking-space, car-park]
- en: refuse chute
  zh: 垃圾槽
  synonyms: [rubbish chute, garbage chute]
  mainland: [垃圾道]
  definition: A vertical duct down which refuse drops from each floor to a collection chamber.
  definitionZh: 讓各樓層的垃圾下落至垃圾房的垂直管道。
  related: [refuse-storage-and-material-recovery-chamber, pipe-duct]
- en: location plan
  zh: 位置圖
  zhSynonyms: [位置平面圖]
  mainland: [区位图]
  definition: A small-scale plan showing where a site lies in its district.
  definitionZh: 顯示地盤在所屬地區中位置的小比例圖則。
  related: [site-plan, block-plan]
- en: flatness
  zh: 平整度
  synonyms: [surface regularity, evenness]
  definition: How closely a surface follows a true plane, usually checked by the gap under a straightedge.
  definitionZh: 表面接近真正平面的程度，通常以壓尺下的空隙量度。
  related: [tolerance, straightedge, screed]
- en: natural stone
  zh: 天然石材
  synonyms: [dimension stone]
  zhSynonyms: [石材, 天然石]
  definition: Quarried rock, such as granite or marble, cut into slabs or blocks for building.
  definitionZh: 開採後切成板或塊作建築用途的岩石，例如花崗石或雲石。
  related: [marble, granite, artificial-stone]
- en: honed finish
  zh: 啞光面
  zhSynonyms: [啞面]
  mainland: [亚光面]
  definition: A stone surface ground smooth but not polished to a gloss.
  definitionZh: 磨至平滑而未拋光的石材表面。
  related: [polished-finish, flamed-finish]
- en: concrete block
  zh: 混凝土磚
  synonyms: [concrete masonry unit]
  zhSynonyms: [混凝土砌塊]
  site: [石屎磚, 沙磚]
  definition: A solid or hollow precast unit for building walls, larger than a clay brick.
  definitionZh: 用以砌牆的實心或空心預製混凝土塊，體積比紅磚大。
  related: [blockwork, lightweight-block]
- en: sound insulation
  zh: 隔音
  synonyms: [soundproofing, acoustic insulation]
  zhSynonyms: [隔聲]
  definition: Reducing the sound that passes through a wall, floor, door or window.
  definitionZh: 減少聲音穿過牆、樓板、門或窗。
  related: [acoustic-panel, mineral-wool]
- en: metalwork
  zh: 金屬工程
  synonyms: [architectural metalwork, metal works]
  zhSynonyms: [鐵器工程]
  site: [鐵器]
  definition: Non-structural metal items such as railings, gates, ladders and grilles.
  definitionZh: 欄杆、閘、爬梯及格柵等非結構金屬製品的工程。
  related: [metal-worker, balustrade, metal-gate]
- en: chain-link fence
  zh: 鐵絲網圍欄
  synonyms: [chain-link fencing]
  zhSynonyms: [鐵絲網]
  mainland: [勾花网]
  definition: A fence of interwoven steel wire in a diamond pattern, stretched between posts.
  definitionZh: 以鋼絲織成菱形網、張掛於立柱之間的圍欄。
  related: [fence-wall, metalwork]
- en: shower screen
  zh: 浴屏
  zhSynonyms: [淋浴屏]
  mainland: [淋浴隔断]
  definition: A glass or plastic panel that keeps water within a shower or bath.
  definitionZh: 防止水濺出淋浴間或浴缸的玻璃或塑膠屏板。
  related: [shower-cubicle, tempered-glass]
- en: insect screen
  zh: 防蚊網
  synonyms: [fly screen, mosquito screen]
  zhSynonyms: [蚊網]
  mainland: [纱窗]
  definition: Fine mesh across a window or vent that keeps insects out.
  definitionZh: 裝於窗戶或通風口、阻止昆蟲進入的幼網。
  related: [window, window-grille]
- en: electronic lock
  zh: 電子鎖
  synonyms: [digital lock, smart lock]
  zhSynonyms: [電子門鎖, 智能門鎖]
  definition: A lock released by a code, card or fingerprint.
  definitionZh: 以密碼、智能卡或指紋開啟的鎖。
  related: [lockset, access-control-system]
- en: furniture
  zh: 傢俬
  synonyms: [loose furniture]
  zhSynonyms: [家具, 傢具, 傢俱]
  definition: Tables, chairs, beds, cabinets and similar items that equip a room.
  definitionZh: 配置於房間的枱、椅、床、櫃等物件。
  related: [built-in-furniture, interior-design]
- en: shelf
  zh: 層板
  synonyms: [shelving]
  zhSynonyms: [層架]
  mainland: [搁板]
  definition: A horizontal board on a wall or in a cabinet for holding things.
  definitionZh: 裝於牆身或櫃內、供放置物件的橫板。
  related: [built-in-furniture, wardrobe]
- en: mortise and tenon joint
  zh: 榫接
  synonyms: [mortice and tenon joint]
  zhSynonyms: [榫卯]
  site: [入榫]
  definition: A timber joint in which a tongue on one piece fits a socket in the other.
  definitionZh: 把一件木料的榫頭插入另一件木料榫眼的接合方法。
  related: [joinery, tongue-and-groove]
- en: tongue and groove
  zh: 企口
  abbreviations: [T&G]
  synonyms: [tongued and grooved joint]
  definition: An edge joint in which a ridge on one board fits a slot in the next.
  definitionZh: 一塊板的凸邊嵌入相鄰板凹槽的拼接方式。
  related: [timber-flooring, mortise-and-tenon-joint]
- en: spray painting
  zh: 噴漆
  zhSynonyms: [噴塗]
  site: [噴油]
  definition: Applying paint as a fine mist from a spray gun.
  definitionZh: 以噴槍把油漆霧化後塗於表面。
  related: [paint, spray-gun]
- en: anti-rust paint
  zh: 防銹漆
  synonyms: [anti-corrosion paint]
  zhSynonyms: [防鏽漆]
  site: [防銹油]
  definition: Paint that protects iron and steel against rusting.
  definitionZh: 防止鋼鐵生銹的油漆。
  related: [primer, zinc-rich-primer]
- en: flat inspection
  zh: 驗樓
  synonyms: [handover inspection, snagging]
  zhSynonyms: [收樓檢驗]
  mainland: [验房]
  definition: Checking a flat's finishes, fittings and services for defects at handover.
  definitionZh: 交收單位時檢查飾面、裝置及設備有否缺陷。
  related: [defects-list, hammer-tapping-test, handover]
- en: moulding
  zh: 裝飾線條
  zhSynonyms: [線腳, 飾線]
  definition: A shaped strip of timber, plaster or stone that trims an edge or covers a joint.
  definitionZh: 用以修飾邊緣或遮蓋接縫的木、石膏或石製線條。
  related: [cornice, skirting, architrave]
- en: flooring
  zh: 地板
  synonyms: [floor covering]
  zhSynonyms: [地面鋪料]
  definition: The material laid on a floor as its wearing surface.
  definitionZh: 鋪在樓面作為面層的物料。
  related: [timber-flooring, vinyl-flooring, engineered-wood-flooring]
- en: panel
  zh: 嵌板
  zhSynonyms: [面板, 板塊]
  definition: A flat, usually factory-made piece that forms part of a wall, a ceiling or a door.
  definitionZh: 構成牆、天花或門一部分的平板，通常在工廠製造。
  related: [cladding, curtain-wall, partition]
- en: entrance
  zh: 入口
  zhSynonyms: [出入口]
  definition: The door or gateway by which people or vehicles enter a building or a site.
  definitionZh: 人或車輛進入建築物或地盤的門口或閘口。
  related: [lobby, door, metal-gate]
- en: fence
  zh: 圍欄
  synonyms: [fencing]
  zhSynonyms: [圍網, 柵欄]
  definition: A light barrier of posts with mesh or rails that encloses an area.
  definitionZh: 以柱配網或橫杆圍封某範圍的輕型屏障。
  related: [hoarding, metal-gate, balustrade]
- en: cabinet
  zh: 櫃
  synonyms: [cupboard]
  zhSynonyms: [櫥櫃]
  definition: A fitted storage unit with doors or drawers.
  definitionZh: 附有門或抽屜的固定儲物設備。
  related: [joinery, worktop]
- en: handle
  zh: 拉手
  zhSynonyms: [把手, 手柄]
  site: [抽手]
  definition: The fitting that is held to open a door, a window or a drawer.
  definitionZh: 開啟門、窗或抽屜時所握的配件。
  related: [ironmongery, door]
- en: fixing
  zh: 固定件
  synonyms: [fastener]
  zhSynonyms: [緊固件]
  definition: A screw, bolt, bracket or similar part that holds a component in place.
  definitionZh: 把構件固定的螺絲、螺栓或角碼等配件。
  related: [bolt, screw, anchor]
- en: lining
  zh: 內襯
  zhSynonyms: [襯層]
  definition: A layer that covers the inside of a wall, a duct, a pipe or a tunnel.
  definitionZh: 覆蓋牆、風槽、喉管或隧道內壁的物料層。
  related: [tunnel-lining, segmental-lining]
- en: groove
  zh: 凹槽
  zhSynonyms: [坑槽]
  definition: A long, narrow cut in a surface, made to take a seal, a tongue or a drip.
  definitionZh: 在表面開出的狹長槽口，用以容納密封條、榫舌或作滴水之用。
  related: [joint, sealant]
- en: landscape
  zh: 園境
  zhSynonyms: [景觀, 園林]
  definition: The planting, paving and landform of the outdoor parts of a site.
  definitionZh: 地盤戶外部分的種植、鋪地及地形。
  related: [soft-landscape, hard-landscape, landscape-and-visual-impact-assessment]
- en: dampness
  zh: 潮濕
  synonyms: [damp]
  zhSynonyms: [受潮]
  definition: Unwanted moisture in a wall, floor or ceiling, from leaks, the ground or condensation.
  definitionZh: 因滲漏、地下濕氣或冷凝而存在於牆、樓板或天花的水分。
  related: [water-seepage, condensation, mould]
