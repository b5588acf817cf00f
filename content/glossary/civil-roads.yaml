- en: civil engineering
  zh: 土木工程
  synonyms: [civil works, civils]
  definition: The design and construction of infrastructure such as roads, bridges, tunnels, drains and ports.
  definitionZh: 道路、橋樑、隧道、渠道及海港等基礎設施的設計與建造。
  related: [road-works, marine-works]
- en: Highways Department
  zh: 路政署
  abbreviations: [HyD]
  synonyms: [Highways]
  definition: The government department that builds and maintains public roads, controls road openings and implements railway projects.
  definitionZh: 負責興建及維修公共道路、管制掘路工程及推展鐵路項目的政府部門。
  related: [excavation-permit, transport-department]
- en: Civil Engineering and Development Department
  zh: 土木工程拓展署
  abbreviations: [CEDD]
  zhSynonyms: [土拓署]
  definition: The government department responsible for land formation and infrastructure, port works, public fill and geotechnical services.
  definitionZh: 負責土地開拓及基礎設施、海港工程、公眾填料及岩土服務的政府部門。
  related: [reclamation, public-fill]
- en: Transport Department
  zh: 運輸署
  abbreviations: [TD]
  definition: The government department that manages road traffic and regulates public transport, and comments on road layouts and temporary traffic schemes.
  definitionZh: 管理道路交通及規管公共運輸的政府部門，並就道路布局及臨時交通方案提供意見。
  related: [temporary-traffic-arrangement, traffic-impact-assessment]
- en: General Specification for Civil Engineering Works
  zh: 土木工程一般規格
  abbreviations: [GS]
  definition: The government's standard requirements for materials, workmanship and testing in civil engineering contracts, amended for each contract by a particular specification.
  definitionZh: 政府就土木工程合約的物料、工藝及測試訂定的標準要求，個別合約可用特別規格修訂。
  related: [civil-engineering, civil-engineering-and-development-department]
- en: Transport Planning and Design Manual
  zh: 運輸策劃及設計手冊
  abbreviations: [TPDM]
  definition: The Transport Department's standards for road geometry, junctions, signs, markings and public transport facilities.
  definitionZh: 運輸署就道路幾何設計、路口、標誌、道路標記及公共運輸設施訂定的標準。
  related: [transport-department, design-speed]
- en: Structures Design Manual for Highways and Railways
  zh: 道路及鐵路結構設計手冊
  abbreviations: [SDMHR, SDM]
  synonyms: [Structures Design Manual]
  definition: The Highways Department's standard for the loading, design and detailing of bridges and other highway and railway structures.
  definitionZh: 路政署就橋樑及其他道路和鐵路構築物的荷載、設計及細節訂定的標準。
  related: [highways-department, bridge]
- en: road works
  zh: 道路工程
  synonyms: [roadworks, highway works, road construction, road opening]
  zhSynonyms: [修路工程, 掘路工程]
  site: [整路, 掘路]
  definition: The construction, alteration or repair of a road, including its pavement, drainage and fittings.
  definitionZh: 興建、改動或維修道路的工程，包括路面、排水及附屬設施。
  related: [pavement, excavation-permit]
- en: carriageway
  zh: 行車道
  synonyms: [roadway]
  zhSynonyms: [車路]
  site: [馬路]
  mainland: [车行道, 机动车道]
  definition: The part of a road built for vehicles, normally lying between the kerbs.
  definitionZh: 道路上供車輛行駛的部分，一般位於兩旁路緣之間。
  related: [footway, traffic-lane, kerb]
- en: footway
  zh: 行人路
  synonyms: [footpath, sidewalk, pedestrian pavement, walkway]
  zhSynonyms: [行人道, 行人徑]
  mainland: [人行道]
  definition: The part of a street set aside for pedestrians, usually raised above the carriageway by a kerb.
  definitionZh: 街道上供行人使用的部分，通常以路緣分隔並高於行車道。
  related: [carriageway, paving-block]
- en: expressway
  zh: 快速公路
  synonyms: [motorway, freeway]
  zhSynonyms: [高速公路]
  chapter: "499"
  definition: A designated high-speed road with grade-separated junctions, closed to pedestrians and certain vehicles.
  definitionZh: 設有分層路口並禁止行人及某些車輛使用的指定高速道路。
  related: [trunk-road, hard-shoulder]
- en: trunk road
  zh: 幹道
  zhSynonyms: [主幹道, 主幹路, 幹線]
  mainland: [主干路]
  chapter: "499"
  definition: A high-capacity road linking the main population centres, with no direct frontage access.
  definitionZh: 連接主要人口中心的高容量道路，沿路處所不設直接出入口。
  related: [expressway, distributor-road]
- en: distributor road
  zh: 幹路
  synonyms: [distributor, primary distributor, district distributor]
  zhSynonyms: [主要幹路, 地區幹路]
  mainland: [集散道路]
  definition: A road carrying traffic between trunk roads and local streets, classed as a primary or district distributor.
  definitionZh: 在幹道與區內街道之間疏導交通的道路，分為主要幹路及地區幹路。
  related: [trunk-road, road-junction]
- en: dual carriageway
  zh: 雙程分隔車道
  synonyms: [divided highway]
  zhSynonyms: [雙程分隔行車道, 雙程分隔車路]
  mainland: [双幅路]
  definition: A road on which opposing traffic runs on two carriageways separated by a central reserve.
  definitionZh: 以中央分隔帶把相反方向交通分隔於兩條行車道的道路。
  related: [central-reserve, carriageway]
- en: slip road
  zh: 連接路
  synonyms: [on-ramp, off-ramp]
  zhSynonyms: [支路, 引路]
  mainland: [匝道]
  definition: A short one-way road by which traffic joins or leaves a main road at an interchange.
  definitionZh: 供車輛在交匯處駛入或駛離主路的短程單向道路。
  related: [interchange, expressway]
- en: traffic lane
  zh: 行車線
  synonyms: [lane]
  mainland: [车道]
  definition: A marked strip of carriageway wide enough for one line of vehicles.
  definitionZh: 行車道上劃定供單列車輛行駛的地帶。
  related: [carriageway, road-marking]
- en: hard shoulder
  zh: 路肩
  synonyms: [shoulder]
  mainland: [硬路肩, 应急车道]
  definition: A paved strip beside the running lanes for breakdowns and emergency vehicles.
  definitionZh: 行車線旁的鋪築地帶，供故障車輛停泊及緊急車輛使用。
  related: [expressway, verge]
- en: central reserve
  zh: 中央分隔帶
  synonyms: [central divider, median, central reservation]
  zhSynonyms: [中央分隔欄]
  definition: The strip that separates the opposing traffic streams of a dual carriageway.
  definitionZh: 分隔雙程分隔車道相反方向車流的地帶。
  related: [dual-carriageway, concrete-profile-barrier]
- en: verge
  zh: 路旁帶
  synonyms: [road verge]
  zhSynonyms: [路邊地帶]
  definition: The strip beyond the carriageway edge that holds barriers, signs, utilities or planting.
  definitionZh: 行車道邊緣以外的地帶，用以設置防撞欄、標誌、管線或種植。
  related: [hard-shoulder, safety-barrier]
- en: lay-by
  zh: 路旁停車處
  synonyms: [layby]
  zhSynonyms: [避車處, 停車灣]
  mainland: [港湾式停靠站]
  definition: A recess at the roadside where vehicles stop or load clear of passing traffic.
  definitionZh: 路旁凹入的位置，讓車輛停靠或上落客貨而不阻礙交通。
  related: [carriageway, kerb]
- en: run-in
  zh: 車輛出入通道
  synonyms: [run-in/out, run-out, vehicular access]
  zhSynonyms: [車輛進出口通道, 車輛出入口, 車輛進出通道]
  definition: A strengthened crossing of the footway by which vehicles pass between the road and a lot.
  definitionZh: 橫過行人路的加固通道，供車輛往返道路與地段。
  related: [dropped-kerb, footway]
- en: cycle track
  zh: 單車徑
  synonyms: [cycleway, cycle path]
  mainland: [自行车道]
  definition: A route reserved for bicycles and separated from motor traffic.
  definitionZh: 與機動車輛分隔、專供單車使用的路徑。
  related: [footway, promenade]
- en: road junction
  zh: 路口
  synonyms: [junction, crossroads]
  zhSynonyms: [道路交界處]
  mainland: [交叉口]
  definition: A place where roads meet, controlled by priority markings, signals or a roundabout.
  definitionZh: 道路交會的地方，以讓路標記、交通燈或迴旋處控制交通。
  related: [roundabout, traffic-signal]
- en: roundabout
  zh: 迴旋處
  synonyms: [traffic circle]
  zhSynonyms: [回旋處]
  mainland: [环岛, 环形交叉口]
  definition: A junction at which traffic circulates one way around a central island.
  definitionZh: 車輛圍繞中央島單向行駛的路口。
  related: [road-junction, traffic-island]
- en: interchange
  zh: 交匯處
  synonyms: [grade-separated junction]
  zhSynonyms: [道路交匯處]
  mainland: [互通式立交]
  definition: A junction where roads cross at different levels and are linked by slip roads.
  definitionZh: 道路在不同高度相交並以連接路互通的路口。
  related: [slip-road, flyover]
- en: public transport interchange
  zh: 公共運輸交匯處
  abbreviations: [PTI]
  zhSynonyms: [公共交通交匯處]
  mainland: [公交枢纽]
  definition: An off-street facility where passengers change between buses, minibuses, taxis and rail, often under a podium.
  definitionZh: 供乘客轉乘巴士、小巴、的士及鐵路的路外設施，常設於平台之下。
  related: [lay-by, transport-department]
- en: traffic island
  zh: 交通島
  synonyms: [refuge island, pedestrian refuge]
  zhSynonyms: [安全島]
  definition: A raised area in the carriageway that channels traffic or shelters people crossing.
  definitionZh: 行車道中高出路面的範圍，用以分流車輛或供過路行人暫候。
  related: [pedestrian-crossing, bollard]
- en: pedestrian crossing
  zh: 行人過路處
  synonyms: [crosswalk]
  zhSynonyms: [行人過路線]
  mainland: [人行横道]
  definition: A place for people to cross a road at grade, of the signal-controlled, zebra or cautionary type.
  definitionZh: 供行人在地面橫過道路的地方，分為燈號控制、斑馬線及輔助過路處。
  related: [dropped-kerb, tactile-warning-strip]
- en: horizontal alignment
  zh: 水平定線
  synonyms: [alignment, road alignment]
  zhSynonyms: [平面定線, 走線]
  mainland: [平面线形]
  definition: The route of a road or railway in plan, made up of straights, circular curves and transitions.
  definitionZh: 道路或鐵路在平面上的路線，由直線、圓曲線及緩和曲線組成。
  related: [vertical-alignment, transition-curve, chainage]
- en: vertical alignment
  zh: 垂直定線
  synonyms: [vertical profile]
  zhSynonyms: [縱向定線]
  mainland: [纵断面线形]
  definition: The profile of a road or railway along its length, made up of gradients joined by vertical curves.
  definitionZh: 道路或鐵路沿線的高低布局，由坡段及連接坡段的豎曲線組成。
  related: [gradient, longitudinal-section]
- en: gradient
  zh: 坡度
  synonyms: [longitudinal gradient]
  zhSynonyms: [斜度]
  mainland: [纵坡]
  definition: The rise or fall over a horizontal distance, given as a percentage or a ratio.
  definitionZh: 一段水平距離內的升降幅度，以百分率或比例表示。
  related: [vertical-alignment, crossfall]
- en: crossfall
  zh: 橫向坡度
  synonyms: [cross slope, road camber]
  zhSynonyms: [橫斜度, 路拱]
  mainland: [横坡]
  definition: The slope across a road that sheds rainwater towards the gullies.
  definitionZh: 路面橫向的斜度，使雨水流向集水溝。
  related: [superelevation, gully]
- en: superelevation
  zh: 超高
  synonyms: [cant, banking]
  zhSynonyms: [彎道超高]
  definition: The raising of the outer edge of a road or the outer rail on a curve to help vehicles hold the bend.
  definitionZh: 在彎位抬高道路外緣或外側路軌，使車輛平穩轉彎。
  related: [crossfall, transition-curve]
- en: transition curve
  zh: 緩和曲線
  synonyms: [clothoid, spiral curve]
  zhSynonyms: [過渡曲線]
  definition: A curve of gradually changing radius that links a straight to a circular curve.
  definitionZh: 半徑逐漸改變的曲線，用以連接直線與圓曲線。
  related: [horizontal-alignment, tangent-point]
- en: sight distance
  zh: 視距
  synonyms: [visibility distance, sightline]
  zhSynonyms: [視線距離]
  definition: The length of road ahead that a driver can see, which must be enough to stop safely.
  definitionZh: 駕駛者可看見的前方道路長度，須足以安全停車。
  related: [design-speed, road-junction]
- en: design speed
  zh: 設計車速
  zhSynonyms: [設計速度]
  definition: The speed chosen to fix a road's curve radii, sight distances and superelevation.
  definitionZh: 用以釐定道路彎曲半徑、視距及超高的車速。
  related: [sight-distance, superelevation]
- en: traffic impact assessment
  zh: 交通影響評估
  abbreviations: [TIA]
  mainland: [交通影响评价]
  definition: A study of the traffic that a development or works will generate and of the improvements needed to carry it.
  definitionZh: 評估發展項目或工程所產生的交通量及所需改善措施的研究。
  related: [transport-department, road-junction]
- en: road widening
  zh: 道路擴闊
  zhSynonyms: [擴闊道路]
  mainland: [道路拓宽]
  definition: Works that add lanes or width to an existing road.
  definitionZh: 為現有道路增加行車線或闊度的工程。
  related: [road-works, utility-diversion]
- en: pavement
  zh: 路面
  synonyms: [road pavement]
  zhSynonyms: [路面結構]
  definition: The layered structure laid on the subgrade to carry traffic. In everyday British usage the word also means the footway.
  definitionZh: 鋪在路基上以承受交通荷載的分層結構；此英文詞在日常用語中亦指行人路。
  related: [flexible-pavement, rigid-pavement, footway]
- en: flexible pavement
  zh: 柔性路面
  synonyms: [bituminous pavement, asphalt pavement]
  zhSynonyms: [瀝青路面]
  site: [蠟青路]
  definition: A pavement of bituminous layers on a granular sub-base that spreads wheel loads layer by layer.
  definitionZh: 在粒料底基層上鋪設多層瀝青物料，逐層分散車輪荷載的路面。
  related: [wearing-course, roadbase, rigid-pavement]
- en: rigid pavement
  zh: 剛性路面
  synonyms: [concrete pavement, concrete carriageway]
  zhSynonyms: [混凝土路面]
  site: [石屎路]
  mainland: [水泥混凝土路面]
  definition: A pavement of jointed concrete slabs that spreads wheel loads by its bending stiffness.
  definitionZh: 由設有接縫的混凝土板組成，靠抗彎剛度分散車輪荷載的路面。
  related: [flexible-pavement, sub-base]
- en: subgrade
  zh: 路基
  synonyms: [road formation]
  zhSynonyms: [路基土]
  mainland: [土基, 路床]
  definition: The prepared natural ground or fill that supports a pavement.
  definitionZh: 經整理並用以承托路面的天然土層或填土。
  related: [sub-base, capping-layer]
- en: capping layer
  zh: 路基加強層
  zhSynonyms: [覆蓋層]
  mainland: [路基改善层]
  definition: A layer of selected granular fill placed over a weak subgrade before the sub-base.
  definitionZh: 鋪設底基層前，在軟弱路基上加鋪的精選粒料層。
  related: [subgrade, sub-base]
- en: sub-base
  zh: 底基層
  synonyms: [granular sub-base, subbase]
  zhSynonyms: [路底基層]
  definition: The compacted layer of graded stone between the subgrade and the roadbase or concrete slab.
  definitionZh: 位於路基與路面基層或混凝土板之間的壓實級配碎石層。
  related: [subgrade, roadbase]
- en: roadbase
  zh: 路面基層
  zhSynonyms: [道路基層, 承重層]
  mainland: [基层]
  definition: The thick main load-spreading layer of a flexible pavement, laid on the sub-base.
  definitionZh: 柔性路面中鋪於底基層之上、主要用以分散荷載的厚層。
  related: [base-course, sub-base]
- en: base course
  zh: 路面下層
  synonyms: [binder course]
  zhSynonyms: [結合層]
  mainland: [下面层]
  definition: The bituminous layer between the roadbase and the wearing course, giving an even bed for the surface.
  definitionZh: 位於路面基層與磨耗層之間的瀝青層，為面層提供平整的承托。
  related: [roadbase, wearing-course]
- en: wearing course
  zh: 磨耗層
  abbreviations: [WC]
  synonyms: [surface course]
  zhSynonyms: [路面磨耗層]
  mainland: [上面层]
  definition: The dense top layer of a bituminous pavement that resists wear and gives grip.
  definitionZh: 瀝青路面頂部的密實層，具耐磨及防滑作用。
  related: [base-course, friction-course]
- en: friction course
  zh: 防滑層
  synonyms: [porous asphalt, porous friction course]
  zhSynonyms: [多孔面層, 摩擦層]
  mainland: [排水沥青面层]
  definition: An open-graded bituminous surfacing on fast roads that drains water and reduces spray and tyre noise.
  definitionZh: 鋪於高速道路的開級配瀝青面層，可排水並減少水花及輪胎噪音。
  related: [wearing-course, texture-depth]
- en: asphalt
  zh: 瀝青
  synonyms: [bituminous material, asphalt concrete, blacktop, tarmac]
  zhSynonyms: [瀝青物料, 瀝青混凝土, 瀝青混合料]
  site: [蠟青, 臘青]
  definition: A mixture of aggregate, filler and bitumen, laid hot and rolled to form road layers.
  definitionZh: 由骨料、填充料及瀝青結合料拌成的物料，趁熱攤鋪及碾壓成路面。
  related: [bitumen, flexible-pavement]
- en: stone mastic asphalt
  zh: 瀝青瑪蹄脂碎石混合料
  abbreviations: [SMA]
  synonyms: [stone matrix asphalt]
  definition: A rut-resistant surfacing whose coarse stone skeleton is filled with a bitumen-rich mortar.
  definitionZh: 以富含瀝青的膠漿填充粗石骨架而成的抗車轍面層物料。
  related: [asphalt, rutting]
- en: tack coat
  zh: 黏層
  zhSynonyms: [黏結層, 黏層油]
  mainland: [粘层油]
  definition: A thin spray of bitumen emulsion that bonds a new asphalt layer to the surface below.
  definitionZh: 薄噴的乳化瀝青，使新瀝青層與下層黏合。
  related: [asphalt, resurfacing]
- en: cold milling
  zh: 銑刨
  synonyms: [milling, road planing]
  zhSynonyms: [刨路]
  site: [刨蠟青]
  definition: Removing a set depth of old surfacing with a rotating toothed drum.
  definitionZh: 以旋轉的帶齒滾筒刨去指定深度的舊路面。
  related: [resurfacing, wearing-course]
- en: resurfacing
  zh: 重鋪路面
  synonyms: [road resurfacing]
  zhSynonyms: [路面重鋪]
  site: [鋪路]
  mainland: [路面罩面]
  definition: Renewing the worn upper layers of a road while keeping its foundation.
  definitionZh: 保留道路基層而更換已磨損的面層。
  related: [cold-milling, tack-coat]
- en: pothole
  zh: 路面坑洞
  zhSynonyms: [坑洞]
  site: [氹]
  mainland: [坑槽]
  definition: A bowl-shaped hole where road surfacing has broken away under traffic and water.
  definitionZh: 路面物料因行車及水的作用而剝落形成的凹洞。
  related: [rutting, resurfacing]
- en: rutting
  zh: 車轍
  synonyms: [wheel rut, wheel tracking]
  definition: Permanent grooves that repeated heavy wheel loads form in a flexible pavement.
  definitionZh: 重型車輪反覆輾壓柔性路面而形成的永久凹槽。
  related: [pothole, stone-mastic-asphalt]
- en: anti-skid surfacing
  zh: 防滑鋼沙
  synonyms: [anti-skid dressing, high friction surfacing]
  zhSynonyms: [防滑鋼砂, 防滑路面物料]
  mainland: [抗滑表层]
  definition: A resin-bound layer of hard grit applied on bends, steep roads and junction approaches to improve grip.
  definitionZh: 以樹脂黏結硬砂粒而成的薄層，鋪於彎位、斜路及路口前以增加抓地力。
  related: [texture-depth, friction-course]
- en: texture depth
  zh: 紋理深度
  mainland: [构造深度]
  definition: The average depth of the hollows in a road surface, measured by the sand patch test as a guide to wet grip.
  definitionZh: 路面凹紋的平均深度，以鋪砂法量度，反映濕滑時的防滑能力。
  related: [anti-skid-surfacing, rigid-pavement]
- en: paving block
  zh: 鋪路磚
  synonyms: [block paving, interlocking block, concrete paver]
  zhSynonyms: [行人路磚, 路磚]
  mainland: [路面砖]
  definition: A small concrete or clay unit laid on sand to form a surface that can be lifted and relaid.
  definitionZh: 鋪在砂墊層上的混凝土或黏土小磚塊，可掘起及重鋪。
  related: [footway, kerb]
- en: kerb
  zh: 路緣
  synonyms: [curb, kerbstone]
  zhSynonyms: [路邊石, 路緣石, 路壆, 路邊石壆]
  site: [石壆]
  mainland: [道牙, 侧石]
  definition: A concrete or granite edging between the carriageway and the footway.
  definitionZh: 分隔車路與行人路的混凝土或花崗石邊石。
  related: [dropped-kerb, footway]
- en: dropped kerb
  zh: 下斜路緣
  synonyms: [drop kerb, curb ramp]
  zhSynonyms: [下斜路邊石]
  mainland: [缘石坡道]
  definition: A length of kerb lowered towards road level for wheelchairs or vehicles to cross.
  definitionZh: 降低至接近路面的一段路緣，方便輪椅或車輛通過。
  related: [kerb, tactile-warning-strip]
- en: tactile warning strip
  zh: 觸覺警示帶
  synonyms: [tactile warning tile]
  mainland: [提示盲道]
  chapter: 123F
  definition: A band of studded tiles that warns people with visual impairment of a crossing, stair or platform edge.
  definitionZh: 由凸點磚組成的地帶，提醒視障人士前面是過路處、樓梯或月台邊。
  related: [dropped-kerb, pedestrian-crossing]
- en: road marking
  zh: 道路標記
  synonyms: [line marking, thermoplastic road marking]
  zhSynonyms: [路面標記]
  mainland: [道路标线]
  definition: A line, word or symbol on the road surface that guides or controls traffic, usually in thermoplastic.
  definitionZh: 路面上引導或管制交通的線條、文字或符號，多以熱塑物料髹上。
  related: [road-stud, traffic-sign]
- en: road stud
  zh: 路釘
  synonyms: [cat's eye, reflective road stud]
  zhSynonyms: [反光路釘]
  site: [貓眼石]
  mainland: [道钉, 突起路标]
  definition: A reflector fixed in the road surface to show lanes and edges at night.
  definitionZh: 裝在路面的反光裝置，在夜間顯示行車線及路邊。
  related: [road-marking, traffic-lane]
- en: traffic sign
  zh: 交通標誌
  synonyms: [road sign]
  site: [路牌]
  definition: A plate that gives road users an order, a warning or information.
  definitionZh: 向道路使用者發出指令、警告或提供資料的標誌牌。
  related: [sign-gantry, road-marking]
- en: sign gantry
  zh: 架空標誌架
  synonyms: [overhead sign gantry]
  zhSynonyms: [標誌門架, 高架道路標誌]
  site: [龍門架]
  definition: A frame spanning a carriageway to carry direction signs or lane signals.
  definitionZh: 橫跨行車道以承托方向指示標誌或行車線燈號的構架。
  related: [traffic-sign, expressway]
- en: traffic signal
  zh: 交通燈
  synonyms: [traffic light]
  zhSynonyms: [交通燈號]
  site: [紅綠燈]
  mainland: [交通信号灯]
  definition: Coloured lights that give right of way in turn to traffic streams and pedestrians.
  definitionZh: 輪流給予各方車輛及行人通行權的顏色燈號。
  related: [road-junction, pedestrian-crossing]
- en: road lighting
  zh: 道路照明
  synonyms: [street lighting, public lighting, street light]
  zhSynonyms: [公共照明, 路燈]
  site: [街燈]
  definition: The lamps, columns, cables and controls that light public roads.
  definitionZh: 為公共道路提供照明的燈具、燈柱、電纜及控制設備。
  related: [lighting-column, draw-pit]
- en: lighting column
  zh: 燈柱
  synonyms: [lamp post, lamp pole]
  zhSynonyms: [路燈柱]
  mainland: [灯杆]
  definition: A post that carries a road lantern. Its number is often used to identify a location.
  definitionZh: 承托路燈的支柱，其編號常用以識別位置。
  related: [road-lighting, street-furniture]
- en: street furniture
  zh: 街道設施
  zhSynonyms: [街道裝置]
  mainland: [城市家具]
  definition: Fixed roadside items such as railings, signs, seats, bins and shelters.
  definitionZh: 欄杆、標誌、座椅、廢屑箱及候車亭等路旁固定設施。
  related: [bollard, pedestrian-railing]
- en: safety barrier
  zh: 防撞欄
  synonyms: [crash barrier, beam barrier, safety fence]
  zhSynonyms: [防撞護欄]
  mainland: [波形梁护栏]
  definition: A roadside restraint, often a corrugated steel beam, that redirects a vehicle leaving the carriageway.
  definitionZh: 設於路旁以導正失控車輛的護欄，常以波紋鋼樑製成。
  related: [concrete-profile-barrier, crash-cushion]
- en: concrete profile barrier
  zh: 混凝土縱向護欄
  synonyms: [profile barrier, New Jersey barrier]
  zhSynonyms: [混凝土防撞欄]
  site: [石壆]
  mainland: [混凝土护栏]
  definition: A rigid concrete barrier with a shaped face that turns a striking vehicle back along the road.
  definitionZh: 表面呈特定輪廓的剛性混凝土護欄，可把碰撞的車輛導回行車方向。
  related: [safety-barrier, central-reserve]
- en: crash cushion
  zh: 防撞墊
  synonyms: [impact attenuator]
  zhSynonyms: [防撞緩衝裝置]
  definition: An energy-absorbing device placed in front of a barrier end or other fixed hazard.
  definitionZh: 設於護欄末端或其他固定障礙物前的吸能裝置。
  related: [safety-barrier, shadow-vehicle]
- en: bollard
  zh: 護柱
  zhSynonyms: [防撞柱, 繫船柱]
  mainland: [车挡, 隔离桩]
  definition: A short post that keeps vehicles out of an area. On a quay, a post to which ships are tied.
  definitionZh: 阻止車輛進入某範圍的短柱；在碼頭則指繫船用的柱。
  related: [street-furniture, mooring]
- en: pedestrian railing
  zh: 行人欄杆
  synonyms: [pedestrian guardrail, roadside railing]
  zhSynonyms: [路邊欄杆]
  site: [欄河]
  mainland: [人行道护栏]
  definition: A railing along the kerb that guides pedestrians to crossing places.
  definitionZh: 沿路緣設置的欄杆，引導行人使用過路處。
  related: [footway, street-furniture]
- en: road hump
  zh: 減速路拱
  synonyms: [speed hump, speed bump]
  zhSynonyms: [減速丘, 路拱]
  site: [減速壆]
  mainland: [减速带]
  definition: A raised strip across a road that makes vehicles slow down.
  definitionZh: 橫跨路面的隆起部分，迫使車輛減速。
  related: [carriageway, road-marking]
- en: excavation permit
  zh: 挖掘准許證
  abbreviations: [XP]
  synonyms: [road opening permit]
  zhSynonyms: [掘路許可證, 挖掘許可證, 掘路准許證]
  site: [掘路紙]
  mainland: [道路挖掘许可证]
  chapter: "28"
  definition: Permission to dig in unleased government land, issued by the Highways Department for the streets that it maintains.
  definitionZh: 在未批租政府土地進行挖掘的許可；由路政署維修的街道由該署簽發。
  related: [excavation-permit-management-system, temporary-traffic-arrangement]
- en: Excavation Permit Management System
  zh: 挖掘准許證管理系統
  abbreviations: [XPMS]
  definition: The Highways Department's online system for registering, coordinating and applying for road openings.
  definitionZh: 路政署用以登記、協調及申請掘路工程的網上系統。
  related: [excavation-permit, utility-undertaking]
- en: temporary traffic arrangement
  zh: 臨時交通安排
  abbreviations: [TTA, TTM, TTMS]
  synonyms: [temporary traffic management, temporary traffic management scheme]
  zhSynonyms: [臨時交通管理措施, 臨時交通措施]
  site: [改路]
  mainland: [交通导改, 交通疏解]
  definition: An agreed layout of closures, diversions, signs and guarding that keeps traffic moving safely past works.
  definitionZh: 經同意的封路、改道、標誌及防護安排，使交通安全通過工程範圍。
  related: [traffic-management-liaison-group, traffic-diversion, roadworks-advice]
- en: Traffic Management Liaison Group
  zh: 交通管理聯絡小組
  abbreviations: [TMLG]
  definition: A project group, including the police and the Transport Department, that vets temporary traffic arrangements.
  definitionZh: 由警方及運輸署等組成、負責審議工程項目臨時交通安排的小組。
  related: [temporary-traffic-arrangement, transport-department]
- en: roadworks advice
  zh: 道路工程建議書
  abbreviations: [RWA]
  definition: A document from the police Road Management Office stating the traffic conditions and hours for works on a road.
  definitionZh: 警方道路管理組發出的文件，列明在道路施工的交通條件及時段。
  related: [temporary-traffic-arrangement, excavation-permit]
- en: traffic diversion
  zh: 交通改道
  synonyms: [detour, road diversion]
  zhSynonyms: [改道]
  mainland: [绕行]
  definition: Sending traffic along another route while a road is closed or narrowed.
  definitionZh: 在道路封閉或收窄期間，安排車輛改行其他路線。
  related: [road-closure, temporary-traffic-arrangement]
- en: road closure
  zh: 封路
  zhSynonyms: [道路封閉]
  definition: The temporary or permanent shutting of all or part of a road to traffic.
  definitionZh: 臨時或永久封閉整條或部分道路，禁止通行。
  related: [traffic-diversion, traffic-cone]
- en: traffic cone
  zh: 交通圓筒
  synonyms: [road cone, cone]
  zhSynonyms: [交通錐, 交通圓錐筒]
  site: [雪糕筒]
  mainland: [锥形桶, 路锥]
  definition: A portable reflective cone that marks the edge of a works area or closed lane.
  definitionZh: 標示工程範圍或封閉行車線邊界的可移動反光錐體。
  related: [road-closure, water-filled-barrier]
- en: shadow vehicle
  zh: 護航車
  zhSynonyms: [工程護航車]
  site: [箭嘴車]
  mainland: [防撞缓冲车]
  definition: A lorry with an arrow sign and a rear impact attenuator that shields workers on a fast road.
  definitionZh: 裝有箭嘴指示燈及車尾緩撞裝置的貨車，用以保護在高速道路工作的人員。
  related: [crash-cushion, temporary-traffic-arrangement]
- en: road plate
  zh: 路面鋼板
  synonyms: [steel road plate, trench cover plate]
  zhSynonyms: [臨時覆蓋鋼板]
  site: [鐵板]
  definition: A skid-resistant steel plate laid over a trench so that traffic can pass when work stops.
  definitionZh: 鋪在坑道上的防滑鋼板，讓交通在停工時通過。
  related: [trench, temporary-traffic-arrangement]
- en: underground utilities
  zh: 地下公用設施
  abbreviations: [UU]
  synonyms: [utilities, buried services, underground services]
  zhSynonyms: [地下管線, 地下設施]
  definition: Buried pipes and cables for water, drainage, gas, electricity and telecommunications.
  definitionZh: 埋在地下的供水、排水、燃氣、電力及電訊管道和纜線。
  related: [utility-detection, utility-diversion]
- en: utility undertaking
  zh: 公用事業機構
  synonyms: [utility undertaker, utility company]
  zhSynonyms: [公用事業公司]
  mainland: [管线权属单位]
  definition: A company or department that owns and maintains utility pipes or cables.
  definitionZh: 擁有及維修公用管道或纜線的公司或部門。
  related: [underground-utilities, excavation-permit]
- en: utility diversion
  zh: 公用設施改道
  synonyms: [services diversion]
  zhSynonyms: [管線改道, 管線遷移]
  mainland: [管线迁改]
  definition: Moving existing pipes or cables clear of new works.
  definitionZh: 把現有管道或纜線遷離新工程的範圍。
  related: [underground-utilities, utility-undertaking]
- en: utility detection
  zh: 地下設施探測
  synonyms: [utility survey, cable detection, UU detection, utility mapping]
  zhSynonyms: [地下管線探測, 管線測量]
  definition: Locating buried pipes and cables with electromagnetic locators or radar before digging.
  definitionZh: 在挖掘前以電磁探測器或雷達找出地下管道及纜線的位置。
  related: [underground-utilities, ground-penetrating-radar]
- en: trench
  zh: 坑道
  synonyms: [open trench, pipe trench]
  zhSynonyms: [壕坑, 槽坑, 喉坑]
  site: [坑]
  mainland: [沟槽]
  definition: A long narrow excavation, usually for laying pipes or cables.
  definitionZh: 狹長的挖掘坑，通常用以敷設管道或纜線。
  related: [trenchless-method, pipe-bedding]
- en: cable duct
  zh: 電纜管道
  synonyms: [cross-road duct]
  zhSynonyms: [電纜導管]
  mainland: [电缆排管]
  definition: A buried pipe through which cables can be drawn and replaced without digging.
  definitionZh: 埋在地下的管道，讓電纜無須掘路即可穿入及更換。
  related: [draw-pit, underground-utilities]
- en: draw pit
  zh: 拉線井
  synonyms: [cable draw pit]
  zhSynonyms: [拉線沙井, 電纜沙井]
  mainland: [电缆井, 手孔井]
  definition: A covered chamber on a duct route from which cables are pulled in or jointed.
  definitionZh: 管道沿線的有蓋井室，供拉入或接駁電纜。
  related: [cable-duct, road-lighting]
- en: common utility tunnel
  zh: 公用設施共同溝
  abbreviations: [CUT]
  synonyms: [common utility enclosure, utility tunnel]
  zhSynonyms: [共同溝, 公用設施隧道]
  mainland: [综合管廊]
  definition: An accessible underground passage that houses several utilities, so that maintenance needs no road opening.
  definitionZh: 容納多種公用設施並可供人進入的地下通道，維修時無須掘路。
  related: [underground-utilities, cable-duct]
- en: trenchless method
  zh: 無坑挖掘法
  synonyms: [trenchless technology, no-dig]
  zhSynonyms: [無坑敷管法, 無開挖技術]
  mainland: [非开挖技术]
  definition: Any way of laying or renewing a buried pipe from pits without opening a continuous trench.
  definitionZh: 從工作井敷設或更新地下管道而無須沿線開坑的方法。
  related: [pipe-jacking, horizontal-directional-drilling]
- en: pipe jacking
  zh: 頂管
  zhSynonyms: [頂管法, 推管法]
  definition: Pushing pipes through the ground with hydraulic jacks from a pit while the face ahead is excavated.
  definitionZh: 在工作井以液壓千斤頂把管道推入土中，同時挖掘前端泥土。
  related: [trenchless-method, launching-shaft]
- en: horizontal directional drilling
  zh: 水平定向鑽挖
  abbreviations: [HDD]
  zhSynonyms: [定向鑽挖]
  mainland: [水平定向钻, 拉管]
  definition: Drilling a steered pilot bore, enlarging it and pulling a pipe back through it.
  definitionZh: 先鑽出可控制方向的導孔，再擴孔並回拖管道的方法。
  related: [trenchless-method, pipe-jacking]
- en: gas main
  zh: 煤氣幹管
  zhSynonyms: [煤氣喉管, 氣體主喉]
  site: [煤氣喉]
  mainland: [燃气干管]
  definition: A buried pipe that distributes town gas along streets.
  definitionZh: 沿街道輸送煤氣的地下管道。
  related: [underground-utilities, warning-tape]
- en: warning tape
  zh: 警示帶
  synonyms: [marker tape]
  zhSynonyms: [警告帶]
  definition: Coloured tape buried above a pipe or cable to alert anyone who later digs there.
  definitionZh: 埋在管道或電纜上方的顏色膠帶，提醒日後挖掘的人。
  related: [underground-utilities, trench]
- en: bridge
  zh: 橋樑
  zhSynonyms: [橋, 橋梁, 大橋]
  definition: A structure that carries a road, railway or path over water or another obstacle.
  definitionZh: 承托道路、鐵路或通道跨越水域或其他障礙的構築物。
  related: [bridge-deck, abutment, bridge-pier]
- en: flyover
  zh: 行車天橋
  synonyms: [overpass]
  zhSynonyms: [天橋]
  mainland: [跨线桥, 立交桥]
  definition: A bridge that carries a road over another road or a junction.
  definitionZh: 讓道路跨越另一道路或路口的橋。
  related: [viaduct, interchange]
- en: viaduct
  zh: 高架橋
  synonyms: [elevated road]
  zhSynonyms: [高架道路]
  definition: A long bridge of many spans on a row of piers, carrying a road or railway.
  definitionZh: 由一列橋墩承托的多跨長橋，供道路或鐵路使用。
  related: [flyover, precast-segment]
- en: footbridge
  zh: 行人天橋
  synonyms: [pedestrian bridge, elevated walkway]
  zhSynonyms: [行人橋]
  site: [天橋]
  mainland: [人行天桥]
  definition: A bridge for pedestrians, often roofed and served by lifts.
  definitionZh: 供行人使用的橋，通常設有上蓋及升降機。
  related: [subway, covered-walkway]
- en: subway
  zh: 行人隧道
  synonyms: [pedestrian subway, pedestrian underpass]
  mainland: [人行地道, 地下通道]
  definition: A passage that takes pedestrians under a road or railway.
  definitionZh: 讓行人從道路或鐵路下方通過的通道。
  related: [footbridge, underpass]
- en: underpass
  zh: 地下行車道
  synonyms: [vehicular underpass]
  zhSynonyms: [下通道]
  mainland: [下穿通道]
  definition: A short length of road that dips below another road or a railway.
  definitionZh: 從另一道路或鐵路下方穿過的一小段道路。
  related: [subway, flyover]
- en: cable-stayed bridge
  zh: 斜拉橋
  zhSynonyms: [斜張橋]
  definition: A bridge whose deck hangs from straight inclined cables running to towers, such as Stonecutters Bridge.
  definitionZh: 以連接橋塔的斜向拉索吊起橋面的橋，例如昂船洲大橋。
  related: [stay-cable, bridge-tower]
- en: suspension bridge
  zh: 懸索橋
  zhSynonyms: [吊橋]
  definition: A bridge whose deck hangs from main cables draped over towers, such as Tsing Ma Bridge.
  definitionZh: 橋面懸掛於跨越橋塔的主纜之下的橋，例如青馬大橋。
  related: [anchorage, bridge-tower]
- en: arch bridge
  zh: 拱橋
  definition: A bridge that carries its load mainly by compression in a curved rib.
  definitionZh: 主要靠拱肋受壓來承受荷載的橋。
  related: [bridge, abutment]
- en: bridge deck
  zh: 橋面
  synonyms: [deck]
  zhSynonyms: [橋面板, 橋身]
  definition: The part of a bridge that spans between supports and directly carries traffic.
  definitionZh: 橋樑中跨越支承並直接承受交通荷載的部分。
  related: [box-girder, bridge-bearing]
- en: box girder
  zh: 箱形樑
  synonyms: [box beam]
  zhSynonyms: [箱樑]
  mainland: [箱梁]
  definition: A hollow concrete or steel girder whose closed section is stiff in torsion.
  definitionZh: 空心的混凝土或鋼樑，其封閉截面具有高抗扭剛度。
  related: [bridge-deck, precast-segment]
- en: abutment
  zh: 橋台
  synonyms: [bridge abutment]
  zhSynonyms: [橋臺]
  definition: The end support of a bridge, which also retains the approach embankment.
  definitionZh: 橋樑兩端的支承結構，同時擋住引道的填土。
  related: [wing-wall, approach-slab]
- en: bridge pier
  zh: 橋墩
  zhSynonyms: [橋柱]
  site: [橋躉]
  definition: An intermediate support that carries the deck down to the foundations.
  definitionZh: 橋樑中間的支承，把橋面荷載傳至地基。
  related: [crosshead, abutment]
- en: crosshead
  zh: 橋墩蓋樑
  synonyms: [pier head, pier cap]
  zhSynonyms: [墩帽, 蓋樑]
  mainland: [盖梁]
  definition: The transverse beam on top of a bridge pier on which the deck bearings sit.
  definitionZh: 橋墩頂部的橫樑，用以安放橋面支座。
  related: [bridge-pier, bridge-bearing]
- en: bridge bearing
  zh: 橋樑支座
  zhSynonyms: [支座, 橋樑支承]
  site: [啤令]
  definition: A device that passes deck loads to a support while allowing rotation or sliding.
  definitionZh: 把橋面荷載傳至支承結構，並容許轉動或滑動的裝置。
  related: [elastomeric-bearing, pot-bearing]
- en: elastomeric bearing
  zh: 橡膠支座
  synonyms: [laminated rubber bearing]
  zhSynonyms: [彈性支座]
  mainland: [板式橡胶支座]
  definition: A rubber pad, usually laminated with steel plates, that allows movement by deforming.
  definitionZh: 通常夾有鋼板的橡膠墊，靠變形容許位移。
  related: [bridge-bearing, pot-bearing]
- en: pot bearing
  zh: 盆式支座
  mainland: [盆式橡胶支座]
  definition: A bearing with a rubber disc confined in a steel pot, carrying heavy loads while allowing rotation.
  definitionZh: 把橡膠圓墊密封於鋼盆內的支座，可承受重荷載並容許轉動。
  related: [bridge-bearing, elastomeric-bearing]
- en: bridge movement joint
  zh: 橋樑伸縮縫
  synonyms: [bridge expansion joint, deck joint]
  mainland: [桥梁伸缩装置]
  definition: An assembly that carries traffic over the gap where a deck expands and contracts.
  definitionZh: 讓車輛駛過橋面伸縮空隙的裝置。
  related: [bridge-deck, bridge-bearing]
- en: vehicle parapet
  zh: 車輛護欄
  synonyms: [bridge parapet]
  zhSynonyms: [橋樑護欄, 橋邊護牆]
  mainland: [防撞墙]
  definition: A barrier along a bridge edge designed to contain a vehicle that strikes it.
  definitionZh: 沿橋邊設置、用以攔阻碰撞車輛的護欄。
  related: [safety-barrier, bridge-deck]
- en: wing wall
  zh: 翼牆
  definition: A wall extending from an abutment or culvert end to retain the side of an embankment.
  definitionZh: 由橋台或暗渠端部伸出、用以擋住路堤側面的牆。
  related: [abutment, headwall]
- en: approach slab
  zh: 橋頭搭板
  synonyms: [run-on slab, transition slab]
  zhSynonyms: [引道板]
  definition: A slab resting on an abutment that smooths the step caused by settlement of the fill behind.
  definitionZh: 一端擱在橋台上的板，用以緩和台後填土沉降造成的高差。
  related: [abutment, embankment]
- en: bridge tower
  zh: 橋塔
  synonyms: [bridge pylon]
  mainland: [索塔]
  definition: The tall support that carries the cables of a suspension or cable-stayed bridge.
  definitionZh: 懸索橋或斜拉橋中承托纜索的高聳結構。
  related: [stay-cable, suspension-bridge]
- en: stay cable
  zh: 斜拉索
  zhSynonyms: [拉索]
  definition: An inclined high-strength steel cable that holds a bridge deck from a tower.
  definitionZh: 由橋塔斜向拉住橋面的高強度鋼索。
  related: [cable-stayed-bridge, bridge-tower]
- en: anchorage
  zh: 錨碇
  synonyms: [cable anchorage]
  zhSynonyms: [錨墩]
  definition: The massive block or rock chamber that holds the ends of a suspension bridge's main cables.
  definitionZh: 固定懸索橋主纜末端的巨型墩塊或岩洞結構。
  related: [suspension-bridge, bridge-tower]
- en: precast segment
  zh: 預製節段
  synonyms: [bridge segment, deck segment]
  zhSynonyms: [橋面預製組件]
  mainland: [节段梁]
  definition: A short factory-cast length of bridge deck joined to others by prestressing.
  definitionZh: 在工場澆製的一小段橋身，以預應力與其他節段連成整體。
  related: [match-casting, launching-girder]
- en: balanced cantilever method
  zh: 平衡懸臂法
  synonyms: [balanced cantilever construction]
  mainland: [悬臂施工法]
  definition: Building a deck outwards from a pier on both sides in turn so that the two arms balance.
  definitionZh: 由橋墩向兩側交替延伸橋身，使兩邊懸臂保持平衡的施工法。
  related: [form-traveller, stitch-joint]
- en: incremental launching
  zh: 頂推法
  zhSynonyms: [逐段推進法]
  mainland: [顶推施工]
  definition: Casting a deck in lengths behind an abutment and pushing it out over the piers.
  definitionZh: 在橋台後逐段澆製橋身，再向前推過各橋墩的施工法。
  related: [box-girder, balanced-cantilever-method]
- en: launching girder
  zh: 架橋機
  synonyms: [launching gantry]
  zhSynonyms: [吊樑機, 曳進吊樑機]
  definition: A travelling steel truss that rests on the piers and lifts deck segments or beams into position.
  definitionZh: 架在橋墩上並可向前移動的鋼桁架，用以吊裝橋身節段或樑。
  related: [precast-segment, viaduct]
- en: match casting
  zh: 匹配澆製
  zhSynonyms: [配對澆築]
  mainland: [匹配预制]
  definition: Casting each segment against its neighbour so that their faces fit exactly on erection.
  definitionZh: 緊貼相鄰節段澆製每一節段，使接合面在安裝時完全吻合。
  related: [precast-segment, box-girder]
- en: stitch joint
  zh: 合攏段
  synonyms: [in-situ stitch, closure joint]
  zhSynonyms: [現澆接縫]
  mainland: [合龙段, 湿接缝]
  definition: A short in-situ concrete pour that joins two cantilevers or precast lengths of deck.
  definitionZh: 連接兩端懸臂或預製橋身的一小段現澆混凝土。
  related: [balanced-cantilever-method, precast-segment]
- en: orthotropic deck
  zh: 正交異性鋼橋面
  synonyms: [orthotropic steel deck]
  mainland: [正交异性板]
  definition: A light steel deck plate stiffened by longitudinal ribs and cross beams.
  definitionZh: 以縱肋及橫樑加勁的輕型鋼橋面板。
  related: [bridge-deck, box-girder]
- en: navigation clearance
  zh: 通航淨空
  synonyms: [navigational clearance]
  zhSynonyms: [通航淨高]
  definition: The clear height and width kept under a bridge for vessels to pass.
  definitionZh: 橋下預留供船隻通過的淨高及淨闊。
  related: [fairway, bridge]
- en: tunnel
  zh: 隧道
  synonyms: [tunnelling]
  zhSynonyms: [隧道工程]
  definition: A passage built through the ground or under water for traffic or utilities.
  definitionZh: 穿過地層或水底、供交通或公用設施使用的通道。
  related: [tunnel-boring-machine, drill-and-blast, tunnel-lining]
- en: tunnel boring machine
  zh: 隧道鑽挖機
  abbreviations: [TBM]
  synonyms: [shield machine]
  zhSynonyms: [鑽挖機, 盾構機]
  mainland: [盾构机, 隧道掘进机]
  definition: A machine that excavates a circular tunnel with a rotating cutterhead, usually erecting the lining behind it.
  definitionZh: 以旋轉刀盤挖掘圓形隧道的機器，通常同時在後方裝嵌襯砌。
  related: [cutterhead, segmental-lining, slurry-tbm]
- en: slurry TBM
  zh: 泥水式隧道鑽挖機
  synonyms: [slurry shield]
  zhSynonyms: [泥漿式隧道鑽挖機]
  mainland: [泥水平衡盾构]
  definition: A tunnel boring machine that supports the face with pressurised slurry, which also carries away the spoil.
  definitionZh: 以加壓泥漿支撐開挖面並帶走泥石的隧道鑽挖機。
  related: [tunnel-boring-machine, earth-pressure-balance-tbm]
- en: earth pressure balance TBM
  zh: 土壓平衡式隧道鑽挖機
  abbreviations: [EPB, EPBM]
  synonyms: [earth pressure balance machine]
  mainland: [土压平衡盾构]
  definition: A tunnel boring machine that supports the face with conditioned spoil, released through a screw conveyor.
  definitionZh: 以經改良的挖出泥土支撐開挖面，並由螺旋輸送機控制出土的隧道鑽挖機。
  related: [tunnel-boring-machine, slurry-tbm]
- en: cutterhead
  zh: 刀盤
  zhSynonyms: [鑽頭]
  definition: The rotating front of a tunnel boring machine, which carries the cutting tools.
  definitionZh: 隧道鑽挖機前端裝有刀具的旋轉部分。
  related: [disc-cutter, tunnel-face]
- en: disc cutter
  zh: 滾刀
  zhSynonyms: [圓盤刀]
  mainland: [盘形滚刀]
  definition: A hardened steel wheel on a cutterhead that chips rock as it rolls under thrust.
  definitionZh: 刀盤上的硬鋼輪，在推力下滾壓使岩石碎裂。
  related: [cutterhead, hyperbaric-intervention]
- en: drill and blast
  zh: 鑽爆法
  synonyms: [drill-and-blast method]
  zhSynonyms: [鑽孔爆破法]
  definition: Rock tunnelling by repeated cycles of drilling, charging, firing, mucking out and supporting.
  definitionZh: 循環進行鑽孔、裝藥、爆破、出渣及支護的岩石隧道開挖法。
  related: [blasting, mucking-out, overbreak]
- en: cut-and-cover tunnel
  zh: 明挖回填隧道
  synonyms: [cut and cover]
  zhSynonyms: [明挖回填法, 明挖隨填]
  mainland: [明挖法隧道]
  definition: A shallow tunnel built in an excavation from the surface and then buried.
  definitionZh: 從地面開挖、建成結構後再回填的淺層隧道。
  related: [mined-tunnel, tunnel]
- en: immersed tube tunnel
  zh: 沉管隧道
  abbreviations: [IMT]
  synonyms: [immersed tunnel]
  zhSynonyms: [沉管式隧道]
  definition: An underwater tunnel of prefabricated units that are floated out, sunk into a dredged trench and joined.
  definitionZh: 把預製管段浮運、沉放於海床槽坑並連接而成的水底隧道。
  related: [dredging, tunnel]
- en: mined tunnel
  zh: 暗挖隧道
  zhSynonyms: [礦山法隧道]
  definition: A tunnel dug underground in short supported advances without a boring machine.
  definitionZh: 不用鑽挖機，在地下逐小段挖掘並支護而成的隧道。
  related: [forepoling, steel-rib]
- en: tunnel lining
  zh: 隧道襯砌
  zhSynonyms: [隧道襯層, 隧道內壁]
  mainland: [衬砌]
  definition: The concrete or steel shell that supports the ground around a tunnel and controls water entry.
  definitionZh: 支撐隧道周圍地層及控制滲水的混凝土或鋼殼。
  related: [segmental-lining, tunnel]
- en: segmental lining
  zh: 管片襯砌
  synonyms: [tunnel segment, lining segment]
  zhSynonyms: [隧道預製組件, 管片]
  mainland: [盾构管片]
  definition: A tunnel lining made of rings of precast pieces sealed with gaskets.
  definitionZh: 由預製組件拼成環狀並以密封墊止水的隧道襯砌。
  related: [tunnel-lining, annulus-grouting]
- en: tunnel portal
  zh: 隧道口
  synonyms: [portal]
  zhSynonyms: [隧道出入口]
  mainland: [洞门, 洞口]
  definition: The entrance of a tunnel and the structure that supports the ground around it.
  definitionZh: 隧道的入口及支撐其周圍地層的結構。
  related: [tunnel, ventilation-building]
- en: tunnel face
  zh: 隧道開挖面
  synonyms: [excavation face]
  zhSynonyms: [隧道挖掘面]
  mainland: [掌子面]
  definition: The exposed ground at the advancing end of a tunnel.
  definitionZh: 隧道掘進前端外露的地層。
  related: [probe-drilling, cutterhead]
- en: tunnel crown
  zh: 隧道拱頂
  synonyms: [crown]
  zhSynonyms: [隧道頂部]
  definition: The highest part of a tunnel's cross-section, opposite the invert.
  definitionZh: 隧道橫切面的最高部分，與底部的仰拱相對。
  related: [tunnel-lining, forepoling]
- en: adit
  zh: 支隧道
  synonyms: [access tunnel]
  zhSynonyms: [橫坑, 通道隧道]
  mainland: [平硐, 横洞]
  definition: A near-horizontal side tunnel giving access, drainage or ventilation to a main tunnel or station.
  definitionZh: 接近水平的側向隧道，為主隧道或車站提供通道、排水或通風。
  related: [cross-passage, cavern]
- en: cross passage
  zh: 橫向通道
  zhSynonyms: [跨管通道]
  mainland: [联络通道, 横通道]
  definition: A short link between parallel tunnels for escape and maintenance.
  definitionZh: 連接平行隧道的短通道，供逃生及維修之用。
  related: [tunnel, adit]
- en: launching shaft
  zh: 啟動豎井
  synonyms: [launch shaft, jacking pit]
  zhSynonyms: [出發井]
  mainland: [始发井]
  definition: The shaft in which a boring machine is assembled and starts its drive.
  definitionZh: 供鑽挖機組裝及開始掘進的豎井。
  related: [retrieval-shaft, tunnel-boring-machine]
- en: retrieval shaft
  zh: 回收豎井
  synonyms: [reception shaft, receiving pit]
  mainland: [接收井]
  definition: The shaft where a boring machine ends its drive and is lifted out.
  definitionZh: 鑽挖機完成掘進後被吊出的豎井。
  related: [launching-shaft, breakthrough]
- en: ventilation building
  zh: 通風大樓
  synonyms: [vent building]
  zhSynonyms: [通風樓]
  mainland: [风塔]
  definition: A building housing the fans that supply air to a tunnel and extract fumes and smoke.
  definitionZh: 裝設風機以向隧道送風及排走廢氣和煙霧的建築物。
  related: [tunnel, tunnel-portal]
- en: cavern
  zh: 岩洞
  synonyms: [rock cavern]
  zhSynonyms: [巖洞]
  mainland: [地下洞室]
  definition: A large man-made space in rock, used for stations, reservoirs or treatment works.
  definitionZh: 在岩層中開挖的大型空間，可容納車站、配水庫或處理廠。
  related: [drill-and-blast, adit]
- en: overbreak
  zh: 超挖
  synonyms: [over-excavation]
  definition: Rock or soil removed beyond the designed excavation line.
  definitionZh: 超出設計開挖線而被挖去的岩石或泥土。
  related: [drill-and-blast, tunnel-lining]
- en: mucking out
  zh: 出渣
  synonyms: [spoil removal]
  zhSynonyms: [清運泥石]
  site: [出泥]
  definition: Loading and carrying away excavated material from a tunnel or shaft.
  definitionZh: 把隧道或豎井內挖出的泥石裝載運走。
  related: [spoil, drill-and-blast]
- en: breakthrough
  zh: 貫通
  synonyms: [tunnel breakthrough]
  zhSynonyms: [隧道貫通]
  definition: The moment when a tunnel drive reaches a shaft, portal or opposing drive.
  definitionZh: 隧道掘進至豎井、洞口或對向開挖段而打通的一刻。
  related: [retrieval-shaft, tunnel-face]
- en: steel rib
  zh: 鋼拱架
  synonyms: [steel arch, arch rib]
  zhSynonyms: [鋼拱肋]
  definition: A curved steel section set close behind a tunnel face to support weak ground.
  definitionZh: 緊隨隧道開挖面架設的弧形型鋼，用以支撐軟弱地層。
  related: [mined-tunnel, forepoling]
- en: forepoling
  zh: 超前支護
  synonyms: [spiling, canopy tube]
  zhSynonyms: [管棚]
  definition: Bars or pipes installed ahead of a tunnel face to hold up the roof before it is dug.
  definitionZh: 在開挖面前方預先裝設鋼枝或鋼管，以承托尚未開挖的拱頂。
  related: [steel-rib, tunnel-crown]
- en: probe drilling
  zh: 超前鑽探
  synonyms: [probing ahead, probe hole]
  zhSynonyms: [探孔鑽探]
  definition: Drilling ahead of a tunnel face to detect weak ground and water inflow.
  definitionZh: 向開挖面前方鑽孔，以探查軟弱地層及湧水。
  related: [tunnel-face, drill-and-blast]
- en: annulus grouting
  zh: 環隙灌漿
  synonyms: [annular grouting, tail void grouting]
  mainland: [壁后注浆, 同步注浆]
  definition: Filling the gap between a tunnel lining and the ground with grout.
  definitionZh: 以漿液填滿隧道襯砌與地層之間的空隙。
  related: [segmental-lining, volume-loss]
- en: volume loss
  zh: 地層損失
  synonyms: [ground loss]
  zhSynonyms: [土體流失]
  definition: Ground excavated in excess of a tunnel's theoretical volume, given as a percentage and used to predict settlement.
  definitionZh: 實際挖土量超出隧道理論體積的部分，以百分率表示，用以預測沉降。
  related: [annulus-grouting, deformation-monitoring]
- en: hyperbaric intervention
  zh: 高壓進艙作業
  synonyms: [compressed air intervention]
  mainland: [带压进仓]
  definition: Entry into a boring machine's pressurised chamber to inspect or change cutting tools.
  definitionZh: 人員進入鑽挖機的加壓艙以檢查或更換刀具。
  related: [cutterhead, slurry-tbm]
- en: blasting permit
  zh: 爆破許可證
  zhSynonyms: [燃爆許可證]
  mainland: [爆破作业许可]
  definition: Authorisation from the Commissioner of Mines to use explosives at a particular site.
  definitionZh: 礦務處處長發出、准許在特定地盤使用爆炸品的許可。
  related: [blasting, explosive]
- en: explosive
  zh: 炸藥
  synonyms: [explosives]
  zhSynonyms: [爆炸品]
  definition: A substance that releases gas and energy almost instantly to break rock, usually an emulsion in bulk or cartridges.
  definitionZh: 瞬間釋放氣體及能量以破碎岩石的物質，多為散裝或筒裝乳化炸藥。
  related: [detonator, explosives-magazine]
- en: detonator
  zh: 雷管
  synonyms: [blasting cap]
  zhSynonyms: [起爆管]
  definition: A small device that sets off an explosive charge, often after a preset delay.
  definitionZh: 引爆炸藥的小型裝置，通常設有預定延時。
  related: [explosive, shotfirer]
- en: blast door
  zh: 防爆門
  zhSynonyms: [爆破防護門]
  definition: A heavy door at a tunnel entrance that contains flying rock and reduces air overpressure.
  definitionZh: 設於隧道入口的重型門，用以阻擋飛石及減低空氣超壓。
  related: [flyrock, drill-and-blast]
- en: flyrock
  zh: 飛石
  definition: Rock thrown beyond the intended area by a blast.
  definitionZh: 爆破時被拋出預定範圍的石塊。
  related: [blast-door, blasting]
- en: explosives magazine
  zh: 爆炸品倉庫
  synonyms: [site magazine]
  zhSynonyms: [炸藥庫, 爆炸品貯存庫]
  definition: A secure licensed store for explosives and detonators.
  definitionZh: 領有牌照、用以貯存炸藥及雷管的保安倉庫。
  related: [explosive, detonator]
- en: railway
  zh: 鐵路
  synonyms: [railroad]
  mainland: [轨道交通]
  chapter: "519"
  definition: A transport system of trains on fixed tracks, with its stations, depots and equipment.
  definitionZh: 列車在固定軌道上行駛的運輸系統，包括車站、車廠及設備。
  related: [permanent-way, mtr-corporation]
- en: MTR Corporation
  zh: 香港鐵路有限公司
  abbreviations: [MTR, MTRC, MTRCL]
  synonyms: [Mass Transit Railway]
  zhSynonyms: [港鐵公司, 港鐵]
  site: [地鐵]
  definition: The company that operates Hong Kong's railway network and builds new lines and related property.
  definitionZh: 營運香港鐵路網絡並興建新鐵路線及相關物業的公司。
  related: [railway, railway-protection-area]
- en: railway protection area
  zh: 鐵路保護區
  synonyms: [railway protection zone, MTR protection zone]
  zhSynonyms: [鐵路保護範圍]
  mainland: [轨道交通控制保护区]
  definition: The zone around railway structures in which building and ground works are specially vetted and monitored.
  definitionZh: 鐵路構築物周圍的範圍，其內的建築及土地工程須經特別審核和監測。
  related: [mtr-corporation, automatic-deformation-monitoring-system]
- en: permanent way
  zh: 軌道
  synonyms: [track, trackwork, P-way, railway track]
  zhSynonyms: [鐵路軌道, 軌道工程]
  definition: The rails, fastenings, sleepers and bed on which trains run.
  definitionZh: 供列車行駛的路軌、扣件、軌枕及道床。
  related: [rail, sleeper, ballast]
- en: rail
  zh: 路軌
  synonyms: [running rail]
  zhSynonyms: [鋼軌, 鐵軌]
  definition: A rolled steel section that supports and guides train wheels.
  definitionZh: 承托及引導列車車輪的軋製鋼材。
  related: [permanent-way, track-gauge]
- en: sleeper
  zh: 軌枕
  synonyms: [railroad tie]
  zhSynonyms: [枕木]
  definition: A concrete or timber cross member that holds the rails to gauge and spreads their load.
  definitionZh: 橫放的混凝土或木構件，用以保持軌距及分散路軌荷載。
  related: [rail, ballast]
- en: ballast
  zh: 道碴
  synonyms: [track ballast]
  zhSynonyms: [道渣, 路碴]
  mainland: [道砟]
  definition: The bed of angular crushed stone that supports and drains railway sleepers.
  definitionZh: 承托軌枕並供排水的碎石道床。
  related: [sleeper, slab-track]
- en: slab track
  zh: 無碴軌道
  synonyms: [ballastless track, non-ballasted track]
  zhSynonyms: [板式軌道]
  mainland: [无砟轨道, 整体道床]
  definition: Track fixed to a concrete base instead of ballast, usual in tunnels and on viaducts.
  definitionZh: 固定在混凝土基座而非道碴上的軌道，常見於隧道及高架橋。
  related: [ballast, ground-borne-noise]
- en: track gauge
  zh: 軌距
  synonyms: [rail gauge]
  definition: The distance between the inner faces of the two rails of a track.
  definitionZh: 同一軌道兩條路軌內側之間的距離。
  related: [rail, structure-gauge]
- en: turnout
  zh: 道岔
  synonyms: [points and crossings, railway points]
  zhSynonyms: [轉轍器]
  site: [波口]
  definition: An assembly of movable and fixed rails that lets a train pass from one track to another.
  definitionZh: 由可動及固定路軌組成、讓列車轉往另一軌道的裝置。
  related: [permanent-way, signalling-system]
- en: overhead line
  zh: 架空電纜
  abbreviations: [OHL]
  synonyms: [catenary, overhead line equipment]
  zhSynonyms: [架空電線]
  mainland: [接触网]
  chapter: 406E
  definition: Wires suspended in the air to carry power, on a railway feeding trains through their pantographs.
  definitionZh: 懸於空中的輸電線；在鐵路上經集電弓向列車供電。
  related: [railway, rolling-stock]
- en: structure gauge
  zh: 建築限界
  synonyms: [structural gauge]
  zhSynonyms: [結構限界]
  definition: The outline around a track inside which no fixed structure may project.
  definitionZh: 軌道周圍不容任何固定構築物伸入的輪廓範圍。
  related: [track-gauge, rolling-stock]
- en: platform
  zh: 月台
  synonyms: [station platform]
  zhSynonyms: [車站月台]
  mainland: [站台]
  definition: The raised area beside a railway track where passengers board and alight.
  definitionZh: 鐵路軌道旁供乘客上落車的高台。
  related: [platform-screen-door, concourse]
- en: platform screen door
  zh: 月台幕門
  abbreviations: [PSD]
  mainland: [屏蔽门, 站台门]
  definition: A door in a glazed platform-edge screen that opens together with the train doors.
  definitionZh: 月台邊玻璃屏障上與列車車門同步開關的門。
  related: [platform, signalling-system]
- en: concourse
  zh: 車站大堂
  synonyms: [station concourse]
  mainland: [站厅]
  definition: The station level with ticket gates, between the entrances and the platforms.
  definitionZh: 位於出入口與月台之間、設有閘機的車站樓層。
  related: [platform, railway]
- en: depot
  zh: 車廠
  synonyms: [railway depot]
  zhSynonyms: [鐵路車廠]
  mainland: [车辆段]
  definition: A site where trains or buses are stabled, cleaned and maintained.
  definitionZh: 供列車或巴士停泊、清潔及維修的地方。
  related: [rolling-stock, railway]
- en: signalling system
  zh: 信號系統
  synonyms: [railway signalling]
  zhSynonyms: [訊號系統]
  definition: The equipment that sets routes and keeps trains safely apart.
  definitionZh: 設定行車路線並保持列車安全距離的設備。
  related: [turnout, trial-running]
- en: non-traffic hours
  zh: 非行車時間
  abbreviations: [NTH]
  mainland: [天窗时间]
  definition: The overnight period without passenger trains, when work on or near the track is done.
  definitionZh: 夜間沒有載客列車行駛的時段，用以在軌道或其附近施工。
  related: [track-possession, railway-protection-area]
- en: track possession
  zh: 軌道佔用
  synonyms: [engineer's possession]
  mainland: [线路封锁]
  definition: The formal closure of a length of track to normal trains so that work can be done.
  definitionZh: 正式封閉一段軌道，禁止一般列車駛入，以便施工。
  related: [non-traffic-hours, permanent-way]
- en: rolling stock
  zh: 鐵路車輛
  synonyms: [train]
  zhSynonyms: [列車]
  mainland: [机车车辆]
  definition: The locomotives, passenger cars and wagons that run on a railway.
  definitionZh: 在鐵路上行駛的機車、客車及貨卡。
  related: [depot, railway]
- en: light rail
  zh: 輕鐵
  abbreviations: [LRT]
  synonyms: [light railway]
  zhSynonyms: [輕型鐵路, 輕便鐵路]
  mainland: [轻轨]
  definition: A railway with short light vehicles that may cross streets at grade, as in the north-west New Territories.
  definitionZh: 採用短小輕型車輛、可在地面與街道相交的鐵路，例如新界西北的系統。
  related: [railway, overhead-line]
- en: high-speed rail
  zh: 高速鐵路
  abbreviations: [HSR, XRL]
  synonyms: [Express Rail Link]
  zhSynonyms: [高鐵]
  definition: A railway built for very fast intercity trains. Hong Kong's section ends at West Kowloon.
  definitionZh: 供城際列車高速行駛的鐵路，香港段以西九龍為總站。
  related: [railway, slab-track]
- en: trial running
  zh: 試運行
  zhSynonyms: [試行]
  definition: Running trains to a timetable without passengers to prove a new line before it opens.
  definitionZh: 新鐵路通車前，按時間表行駛不載客列車以驗證系統。
  related: [signalling-system, rolling-stock]
- en: marine works
  zh: 海事工程
  synonyms: [port works, maritime works]
  zhSynonyms: [海港工程, 海上工程]
  mainland: [水运工程]
  definition: Construction in or beside the sea, such as reclamation, dredging, seawalls and piers.
  definitionZh: 在海中或海邊進行的工程，例如填海、疏浚、海堤及碼頭。
  related: [reclamation, seawall, dredging]
- en: reclamation
  zh: 填海工程
  synonyms: [land reclamation]
  zhSynonyms: [填海]
  mainland: [填海造地]
  chapter: "127"
  definition: Forming new land by placing fill over the foreshore or seabed.
  definitionZh: 在前濱或海床上填料以造出新土地。
  related: [seawall, public-fill, artificial-island]
- en: dredging
  zh: 疏浚
  zhSynonyms: [挖泥, 浚挖, 挖泥工程]
  definition: Removing mud or sand from under water to deepen a channel or prepare a foundation.
  definitionZh: 挖走水底泥沙以加深航道或準備地基。
  related: [dredger, silt-curtain, marine-dumping-permit]
- en: seawall
  zh: 海堤
  zhSynonyms: [海牆]
  mainland: [护岸, 海塘]
  definition: A shoreline structure that retains land and protects it from waves.
  definitionZh: 沿岸擋土並抵禦海浪的構築物。
  related: [vertical-seawall, sloping-seawall]
- en: vertical seawall
  zh: 直立式海堤
  synonyms: [blockwork seawall]
  zhSynonyms: [垂直海堤]
  mainland: [直立式护岸]
  definition: A seawall with an upright face of concrete blocks or caissons, alongside which vessels can berth.
  definitionZh: 以混凝土方塊或沉箱築成、堤面垂直並可供船隻靠泊的海堤。
  related: [seawall, quay]
- en: sloping seawall
  zh: 斜面海堤
  synonyms: [rubble mound seawall, revetment]
  zhSynonyms: [斜坡式海堤]
  mainland: [斜坡式护岸]
  definition: A rock-fill seawall with an armoured slope that absorbs wave energy.
  definitionZh: 以堆石築成並在斜面鋪上護面、可吸收波浪能量的海堤。
  related: [seawall, armour-rock]
- en: breakwater
  zh: 防波堤
  definition: A barrier built in the sea to create calm water behind it.
  definitionZh: 築於海中、使其後方水域保持平靜的屏障。
  related: [typhoon-shelter, armour-rock]
- en: armour rock
  zh: 護面石
  synonyms: [rock armour, armour stone, riprap, armor rock]
  zhSynonyms: [護面塊石]
  definition: Large stones on the face of a seawall or breakwater that resist waves by their weight.
  definitionZh: 鋪在海堤或防波堤表面、靠自重抵禦海浪的大石。
  related: [sloping-seawall, scour]
- en: wave wall
  zh: 擋浪牆
  synonyms: [crown wall, wave return wall]
  zhSynonyms: [防浪牆]
  definition: A wall on the crest of a seawall that reduces the water thrown over it.
  definitionZh: 設於海堤頂部以減少海浪越堤的牆。
  related: [wave-overtopping, seawall]
- en: pier
  zh: 碼頭
  chapter: "499"
  definition: A structure projecting into the water at which vessels load passengers or cargo.
  definitionZh: 伸出水面、供船隻上落乘客或貨物的構築物。
  related: [jetty, fender, bridge-pier]
- en: jetty
  zh: 突堤碼頭
  zhSynonyms: [渡頭, 棧橋]
  definition: A narrow structure running out from the shore to reach water deep enough for berthing.
  definitionZh: 由岸邊伸至足夠水深處以供泊船的狹長構築物。
  related: [pier, dolphin]
- en: quay
  zh: 碼頭岸壁
  synonyms: [wharf, quay wall]
  zhSynonyms: [貨運碼頭]
  mainland: [顺岸码头]
  definition: A berthing structure running along the shore with a working area behind it.
  definitionZh: 沿岸而建、後方設有作業區的泊船構築物。
  related: [berth, vertical-seawall]
- en: berth
  zh: 泊位
  zhSynonyms: [船舶泊位]
  definition: The space at a pier or quay where one vessel lies.
  definitionZh: 碼頭旁供一艘船停靠的位置。
  related: [quay, mooring]
- en: dolphin
  zh: 靠船墩
  synonyms: [mooring dolphin, berthing dolphin]
  zhSynonyms: [繫船墩]
  definition: A free-standing piled structure in the water for berthing or mooring vessels.
  definitionZh: 獨立於水中的樁承構築物，供船隻靠泊或繫纜。
  related: [mooring, jetty]
- en: fender
  zh: 護舷
  zhSynonyms: [碼頭防撞墊, 防撞護舷]
  definition: A rubber, plastic or timber buffer on a pier that absorbs the impact of berthing.
  definitionZh: 裝在碼頭上的橡膠、塑膠或木製緩衝物，用以吸收船隻靠泊的撞擊。
  related: [pier, berth]
- en: mooring
  zh: 繫泊設備
  zhSynonyms: [繫泊, 碇泊設備]
  definition: The buoys, anchors and lines that hold a vessel in position.
  definitionZh: 把船隻固定在位置上的浮泡、錨及纜繩。
  related: [berth, dolphin]
- en: landing steps
  zh: 登岸梯級
  synonyms: [public landing]
  zhSynonyms: [登岸台階, 登岸設施]
  definition: Steps in a seawall or pier for boarding small boats at different tide levels.
  definitionZh: 設於海堤或碼頭的梯級，供人在不同潮位上落小船。
  related: [pier, vertical-seawall]
- en: typhoon shelter
  zh: 避風塘
  mainland: [避风港]
  chapter: "499"
  definition: Water enclosed by breakwaters where small vessels take refuge from storms.
  definitionZh: 由防波堤圍成、供小型船隻躲避風暴的水域。
  related: [breakwater, mooring]
- en: fairway
  zh: 航道
  synonyms: [navigation channel]
  definition: A designated route kept clear and deep enough for ships.
  definitionZh: 保持暢通及足夠水深以供船舶航行的指定水道。
  related: [dredging, navigation-clearance]
- en: seabed
  zh: 海床
  synonyms: [sea-bed]
  zhSynonyms: [海底]
  chapter: "370"
  definition: The ground beneath the sea, in Hong Kong commonly covered by soft marine mud.
  definitionZh: 海水下的地面，在香港多由鬆軟海泥覆蓋。
  related: [foreshore, hydrographic-survey]
- en: foreshore
  zh: 前濱
  mainland: [滩涂]
  chapter: "519"
  definition: The shore lying between the high and low water marks.
  definitionZh: 位於高潮線與低潮線之間的海岸。
  related: [seabed, reclamation]
- en: artificial island
  zh: 人工島
  synonyms: [man-made island]
  definition: An island formed by reclamation in open water.
  definitionZh: 在開闊水域填海而成的島嶼。
  related: [reclamation, seawall]
- en: derrick lighter
  zh: 吊桿躉船
  synonyms: [derrick barge]
  zhSynonyms: [躉船, 非自航駁船]
  site: [吊躉]
  mainland: [起重驳船]
  definition: An unpowered steel barge with its own derrick, widely used in Hong Kong to carry and lift materials.
  definitionZh: 設有吊桿的非自航鋼躉船，在香港廣泛用於運載及吊運物料。
  related: [tugboat, barging-point]
- en: hopper barge
  zh: 開底躉船
  synonyms: [split barge, split hopper barge]
  zhSynonyms: [開底泥躉]
  site: [泥躉]
  mainland: [开底泥驳]
  definition: A barge that discharges mud or fill by opening its bottom.
  definitionZh: 可打開船底卸下泥料或填料的躉船。
  related: [dredging, marine-dumping-permit]
- en: dredger
  zh: 挖泥船
  synonyms: [dredge]
  zhSynonyms: [疏浚船]
  definition: A vessel that excavates the seabed by grab, bucket or suction.
  definitionZh: 以抓斗、鏟斗或抽吸方式挖掘海床的船。
  related: [dredging, hopper-barge]
- en: tugboat
  zh: 拖船
  synonyms: [tug]
  zhSynonyms: [拖輪]
  definition: A small powerful vessel that tows and positions barges.
  definitionZh: 拖曳躉船及協助其就位的小型大馬力船隻。
  related: [derrick-lighter, hopper-barge]
- en: barging point
  zh: 躉船轉運站
  synonyms: [barging facility]
  zhSynonyms: [躉船裝卸點]
  definition: A waterfront site where lorries tip excavated material into barges.
  definitionZh: 供貨車把挖出物料卸入躉船的海旁場地。
  related: [public-fill, hopper-barge]
- en: Marine Department Notice
  zh: 海事處佈告
  abbreviations: [MDN]
  zhSynonyms: [海事處布告]
  definition: A notice that tells mariners of the place, period and precautions of marine works or other hazards.
  definitionZh: 通知航海人士海事工程或其他危險的位置、期間及預防措施的佈告。
  related: [marine-works, fairway]
- en: wave overtopping
  zh: 越堤浪
  synonyms: [overtopping]
  mainland: [越浪]
  definition: Seawater carried over the top of a coastal structure by waves.
  definitionZh: 海浪把海水推越海岸構築物頂部的現象。
  related: [wave-wall, storm-surge]
- en: scour
  zh: 沖刷
  zhSynonyms: [淘刷]
  definition: Removal of bed material around a structure by currents or waves.
  definitionZh: 水流或海浪帶走構築物周圍河床或海床物料的現象。
  related: [armour-rock, bridge-pier]
- en: promenade
  zh: 海濱長廊
  synonyms: [waterfront promenade]
  mainland: [滨海步道]
  definition: A public walkway along the waterfront.
  definitionZh: 沿海旁而設的公眾步行道。
  related: [seawall, cycle-track]
- en: Port Works Design Manual
  zh: 海港工程設計手冊
  abbreviations: [PWDM]
  definition: The Civil Engineering and Development Department's design guide for piers, reclamation, seawalls, breakwaters and beaches.
  definitionZh: 土木工程拓展署就碼頭、填海、海堤、防波堤及泳灘編訂的設計指引。
  related: [marine-works, civil-engineering-and-development-department]
- en: general fill
  zh: 一般填料
  synonyms: [fill material, soil fill]
  zhSynonyms: [填料, 填土]
  definition: Soil or crushed material, free of organic and other unsuitable matter, used for ordinary filling.
  definitionZh: 不含有機物及其他不適用物質、用於一般填土工程的泥土或碎料。
  related: [compaction, embankment]
- en: embankment
  zh: 路堤
  zhSynonyms: [填土堤, 堤壆]
  definition: A bank of compacted fill that carries a road or railway above the surrounding ground.
  definitionZh: 以壓實填土築成、把道路或鐵路抬高於周圍地面的土堤。
  related: [cutting, general-fill]
- en: cutting
  zh: 路塹
  synonyms: [road cutting]
  definition: An open excavation that takes a road or railway through high ground.
  definitionZh: 為使道路或鐵路穿過高地而開挖的露天槽道。
  related: [embankment, cut-and-fill]
- en: borrow area
  zh: 採泥區
  synonyms: [borrow pit]
  zhSynonyms: [採料區]
  mainland: [取土场]
  definition: A place from which soil or sand is dug for use as fill elsewhere.
  definitionZh: 挖取泥土或砂以供別處作填料的地方。
  related: [general-fill, quarry]
- en: stockpile
  zh: 物料堆
  synonyms: [stockpiling]
  zhSynonyms: [貯料堆, 堆存]
  site: [泥堆]
  definition: A heap of soil or aggregate stored for later use or removal.
  definitionZh: 暫時堆放以待使用或運走的泥土或骨料。
  related: [spoil, dust-suppression]
- en: spoil
  zh: 挖出泥石
  synonyms: [excavated material, muck]
  zhSynonyms: [棄土, 廢土]
  site: [泥頭]
  mainland: [渣土]
  definition: Soil and rock produced by excavation.
  definitionZh: 挖掘工程所產生的泥土及石塊。
  related: [mucking-out, public-fill]
- en: bulking
  zh: 鬆脹
  synonyms: [bulking factor]
  mainland: [可松性]
  definition: The increase in volume of soil or rock when it is dug and loosened.
  definitionZh: 泥土或岩石經挖掘變鬆後體積增加的現象。
  related: [spoil, compaction]
- en: proof rolling
  zh: 碾壓檢驗
  zhSynonyms: [驗證碾壓]
  definition: Driving a heavy roller or lorry over a formation to reveal soft spots.
  definitionZh: 以重型壓路機或貨車駛過路基，找出鬆軟位置。
  related: [subgrade, compaction]
- en: quarry
  zh: 石礦場
  zhSynonyms: [石礦]
  mainland: [采石场]
  chapter: "59"
  definition: An open excavation where rock is extracted and crushed for construction.
  definitionZh: 開採及壓碎岩石以供建造用途的露天場地。
  related: [borrow-area, armour-rock]
- en: hardcore
  zh: 碎石墊層
  zhSynonyms: [碎磚石, 碎石填料]
  definition: Broken stone, brick or concrete compacted as a base for a slab or temporary road.
  definitionZh: 壓實作為地台或臨時道路底層的碎石、碎磚或混凝土塊。
  related: [sub-base, general-fill]
- en: road
  zh: 道路
  synonyms: [highway, public road]
  zhSynonyms: [公路]
  site: [馬路]
  chapter: 123F
  definition: A way built for vehicles and pedestrians, made up of carriageway, footways and verges.
  definitionZh: 供車輛及行人通行的通道，由行車道、行人路及路旁帶組成。
  related: [carriageway, footway, road-works]
- en: zebra crossing
  zh: 斑馬線
  zhSynonyms: [斑馬線過路處]
  definition: A striped crossing with flashing yellow beacons, on which pedestrians have priority over vehicles.
  definitionZh: 髹有黑白條紋並設黃色閃燈的過路處，行人在其上較車輛優先。
  related: [pedestrian-crossing, road-marking]
- en: box junction
  zh: 黃色方格路口
  synonyms: [yellow box]
  zhSynonyms: [黃色方格]
  site: [黃格]
  definition: A junction marked with yellow criss-cross lines, which a driver may enter only when the exit is clear.
  definitionZh: 髹有黃色交叉線的路口，駕駛者須在出路暢通時才可駛入。
  related: [road-junction, road-marking]
- en: vertical curve
  zh: 豎曲線
  definition: A crest or sag curve that joins two gradients smoothly.
  definitionZh: 平順連接兩段坡度的凸形或凹形曲線。
  related: [vertical-alignment, sight-distance]
- en: prime coat
  zh: 透層
  mainland: [透层油]
  definition: Thin bitumen sprayed on a granular layer to soak in and bind its surface before asphalt is laid.
  definitionZh: 鋪瀝青前噴在粒料層上的稀瀝青，可滲入並黏結其表面。
  related: [tack-coat, sub-base]
- en: road reinstatement
  zh: 路面修復
  synonyms: [trench reinstatement]
  zhSynonyms: [修復路面]
  mainland: [路面恢复]
  definition: Backfilling a road opening and restoring the pavement to the Highways Department's standard.
  definitionZh: 回填掘路坑道，並按路政署標準把路面恢復原狀。
  related: [excavation-permit, trench]
- en: emergency excavation permit
  zh: 緊急挖掘准許證
  abbreviations: [EXP]
  chapter: "28"
  definition: A permit under which a utility undertaking may open a street at once to deal with an incident such as a burst main.
  definitionZh: 讓公用事業機構即時掘路，以處理水管爆裂等緊急事故的准許證。
  related: [excavation-permit, water-main-burst]
- en: road tunnel
  zh: 行車隧道
  synonyms: [vehicular tunnel]
  mainland: [公路隧道]
  chapter: "499"
  definition: A tunnel for motor traffic, equipped with ventilation, lighting and escape routes.
  definitionZh: 供汽車使用的隧道，設有通風、照明及逃生通道。
  related: [tunnel, cross-passage]
- en: shaft
  zh: 豎井
  synonyms: [vertical shaft, access shaft]
  definition: A vertical excavation that gives access or ventilation to underground works.
  definitionZh: 為地下工程提供通道或通風的垂直井道。
  related: [launching-shaft, adit]
- en: tunnel invert
  zh: 仰拱
  zhSynonyms: [隧道底部]
  definition: The floor of a tunnel's cross-section, often curved to close the lining into a ring.
  definitionZh: 隧道橫切面的底部，多呈弧形，使襯砌閉合成環。
  related: [tunnel-crown, tunnel-lining]
- en: railway station
  zh: 鐵路車站
  synonyms: [station, MTR station]
  zhSynonyms: [車站, 港鐵站]
  chapter: "610"
  definition: A stopping place for trains, with platforms, a concourse and entrances.
  definitionZh: 供列車停靠的地方，設有月台、大堂及出入口。
  related: [platform, concourse]
- en: runway
  zh: 跑道
  zhSynonyms: [機場跑道]
  definition: The paved strip on which aircraft take off and land.
  definitionZh: 供飛機起飛及降落的鋪築地帶。
  related: [taxiway, pavement]
- en: taxiway
  zh: 滑行道
  definition: A paved route that aircraft follow between the runway and the parking stands.
  definitionZh: 供飛機往來跑道與停機位的鋪築通道。
  related: [runway, pavement]
- en: Marine Department
  zh: 海事處
  abbreviations: [MD]
  definition: The government department responsible for port operation and navigational safety, including work on vessels.
  definitionZh: 負責港口運作及航行安全（包括船上工程安全）的政府部門。
  related: [marine-department-notice, marine-works]
- en: tide
  zh: 潮汐
  synonyms: [tidal level]
  zhSynonyms: [潮水, 潮位]
  definition: The regular rise and fall of the sea, which governs working hours and design levels in marine works.
  definitionZh: 海面有規律的漲退，影響海事工程的施工時間及設計水位。
  related: [chart-datum, storm-surge]
- en: street
  zh: 街道
  definition: A road or lane in a built-up area, including its footways.
  definitionZh: 已建設區內的道路或巷里，包括其行人路。
  related: [road, private-street, footway]
- en: traffic
  zh: 交通
  definition: The vehicles and people that move along a road.
  definitionZh: 在道路上往來的車輛及行人。
  related: [temporary-traffic-arrangement, traffic-lane, traffic-sign]
- en: pedestrian
  zh: 行人
  zhSynonyms: [途人]
  definition: A person on foot, who must be given a safe route past works.
  definitionZh: 步行的人；工程進行期間須為其提供安全通道。
  related: [pedestrian-crossing, pedestrian-railing]
- en: vehicle
  zh: 車輛
  definition: A lorry, van or other machine that carries people or goods by road.
  definitionZh: 在道路上載人或運貨的貨車、客貨車等。
  related: [lorry, traffic]
- en: paving
  zh: 鋪地
  zhSynonyms: [鋪路, 路面鋪砌]
  mainland: [铺装]
  definition: A hard outdoor surface of blocks, slabs or asphalt, or the work of laying it.
  definitionZh: 以磚塊、石板或瀝青鋪成的戶外硬地面，亦指其鋪設工作。
  related: [paving-block, paving-block-layer]
- en: access
  zh: 通道
  zhSynonyms: [進出途徑]
  definition: The way by which people and plant reach a site or a place of work.
  definitionZh: 人員及機械前往地盤或工作地點的途徑。
  related: [access-road, ladder, working-platform]
- en: barrier
  zh: 屏障
  zhSynonyms: [圍欄, 欄障]
  definition: A fence, rail or block that keeps people or vehicles away from a hazard.
  definitionZh: 阻止人或車輛接近危險的圍欄、欄杆或路障。
  related: [fence, noise-barrier, fire-barrier]
- en: harbour
  zh: 海港
  zhSynonyms: [港口]
  definition: A sheltered body of water where vessels moor and load.
  definitionZh: 供船隻停泊及裝卸的有遮蔽水域。
  related: [seawall, breakwater, typhoon-shelter]
