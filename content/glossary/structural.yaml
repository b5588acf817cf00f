- en: structure
  zh: 結構
  zhSynonyms: [構築物, 結構物]
  definition: The assembly of connected members that carries a building's loads to the ground. A built object other than a building is also called a structure.
  definitionZh: 由互相連接的構件組成、把建築物荷載傳至地面的體系；樓宇以外的建造物則稱構築物。
  related: [superstructure, substructure, structural-element]
- en: structural engineering
  zh: 結構工程
  definition: The branch of engineering that designs and checks buildings and bridges for strength, stiffness and stability.
  definitionZh: 就樓宇及橋樑的強度、剛度和穩定性進行設計及查核的工程學科。
  related: [structure, structural-analysis, geotechnical-engineering]
- en: superstructure
  zh: 上蓋結構
  zhSynonyms: [上蓋, 上層結構, 上蓋建築]
  mainland: [上部结构]
  definition: The part of a building above its foundations or ground level; in a bridge, the part above the bearings.
  definitionZh: 建築物在地基或地面以上的部分；在橋樑則指支座以上的部分。
  related: [substructure, structural-frame]
- en: substructure
  zh: 下層結構
  zhSynonyms: [下部結構, 底層結構]
  mainland: [下部结构]
  definition: The part of a structure below ground, such as pile caps, ground beams and basement walls.
  definitionZh: 結構位於地面以下的部分，例如樁帽、地樑及地庫牆。
  related: [superstructure, foundation, pile-cap]
- en: structural element
  zh: 結構構件
  synonyms: [structural member, member]
  zhSynonyms: [構件, 結構元件]
  definition: A single load-carrying part of a structure, such as a beam, column, slab or wall.
  definitionZh: 結構中承受荷載的個別部分，例如樑、柱、樓板或牆。
  related: [beam, column, slab]
- en: structural frame
  zh: 結構框架
  synonyms: [frame, framed structure]
  zhSynonyms: [框架, 結構構架, 框架結構]
  definition: The skeleton of beams and columns that supports the floors and walls of a building.
  definitionZh: 由樑和柱組成、承托建築物樓面及牆壁的骨架。
  related: [moment-frame, beam, column]
- en: structural analysis
  zh: 結構分析
  definition: Working out the internal forces and movements that loads cause in a structure.
  definitionZh: 計算結構在荷載作用下的內力及位移。
  related: [finite-element-analysis, structural-calculation]
- en: structural calculation
  zh: 結構計算書
  synonyms: [design calculation, calcs]
  zhSynonyms: [結構計算, 計算資料]
  site: [計數]
  definition: The written working that shows a structure meets the design codes, submitted with the structural plans.
  definitionZh: 證明結構符合設計守則的書面計算，隨結構圖則一併呈交。
  related: [structural-analysis, framing-plan]
- en: framing plan
  zh: 結構平面圖
  synonyms: [structural layout plan]
  zhSynonyms: [框架平面圖, 構架圖]
  mainland: [结构平面布置图]
  definition: A drawing of one floor showing the position, mark and size of each beam, column, wall and slab.
  definitionZh: 顯示某一樓層各樑、柱、牆及樓板的位置、編號和尺寸的圖則。
  related: [structural-frame, bar-bending-schedule]
- en: load path
  zh: 傳力路徑
  zhSynonyms: [荷載路徑, 傳力途徑]
  definition: The route by which a load passes from member to member until it reaches the ground.
  definitionZh: 荷載經各構件逐一傳遞至地面的途徑。
  related: [load, transfer-structure]
- en: transfer structure
  zh: 轉換結構
  synonyms: [transfer floor]
  zhSynonyms: [轉換層, 轉力層]
  definition: A heavy floor structure that carries the walls or columns above it to supports in different positions below.
  definitionZh: 把上層牆柱的荷載傳至下層不同位置支承的重型樓層結構。
  related: [transfer-plate, transfer-beam]
- en: transfer plate
  zh: 轉換板
  synonyms: [transfer slab]
  zhSynonyms: [轉力板]
  mainland: [厚板转换层, 转换厚板]
  definition: A very thick concrete slab that carries a tower's walls over the widely spaced columns of a podium.
  definitionZh: 承托大樓牆體並把荷載傳至平台大間距支柱的特厚混凝土板。
  related: [transfer-structure, transfer-beam, mass-concrete]
- en: transfer beam
  zh: 轉換樑
  synonyms: [transfer girder]
  zhSynonyms: [轉力樑]
  definition: A deep beam that carries a column or wall which does not continue to the floor below.
  definitionZh: 承托不延續至下層的柱或牆的深樑。
  related: [transfer-plate, deep-beam]
- en: core wall
  zh: 核心牆
  synonyms: [structural core, lift core]
  zhSynonyms: [核心筒, 中央核心牆]
  definition: The concrete walls round the lifts and stairs of a tall building, acting together to resist wind.
  definitionZh: 圍繞高樓升降機及樓梯的混凝土牆，共同抵抗風力。
  related: [shear-wall, coupling-beam]
- en: shear wall
  zh: 剪力牆
  definition: A stiff wall that resists horizontal forces in its own plane and usually carries floors too.
  definitionZh: 抵抗自身平面內水平力的剛性牆，一般亦承托樓面。
  related: [core-wall, load-bearing-wall, lateral-load]
- en: belt truss
  zh: 環帶桁架
  zhSynonyms: [帶狀桁架]
  mainland: [腰桁架]
  definition: A storey-deep truss round the perimeter of a tower that makes the outer columns work together against wind.
  definitionZh: 環繞大樓外圍、高度達整層的桁架，使外圍各柱共同抗風。
  related: [truss, core-wall]
- en: portal frame
  zh: 門式框架
  zhSynonyms: [門式構架, 龍門架]
  mainland: [门式刚架]
  definition: A single-storey frame of columns rigidly joined to a beam or rafters, common in sheds.
  definitionZh: 由柱與橫樑或斜樑剛性連接而成的單層框架，常用於廠棚。
  related: [rafter, haunch, moment-frame]
- en: moment frame
  zh: 抗彎框架
  synonyms: [rigid frame, moment-resisting frame]
  zhSynonyms: [剛性框架]
  mainland: [刚架]
  definition: A frame that resists sideways load through the bending of its members and rigid joints.
  definitionZh: 靠構件抗彎及剛性節點抵抗側向荷載的框架。
  related: [moment-connection, bracing]
- en: space frame
  zh: 空間構架
  synonyms: [space truss]
  zhSynonyms: [立體桁架, 空間桁架]
  mainland: [网架]
  definition: A three-dimensional lattice of bars used to roof large column-free areas.
  definitionZh: 由桿件組成的立體格構，用作大面積無柱空間的上蓋。
  related: [truss, steel-structure]
- en: truss
  zh: 桁架
  synonyms: [lattice girder]
  definition: A framework of straight members in triangles, each working mainly in tension or compression.
  definitionZh: 由直桿組成三角形的構架，各桿主要受拉或受壓。
  related: [chord, gusset-plate, space-frame]
- en: arch
  zh: 拱
  zhSynonyms: [拱形結構, 拱券]
  definition: A curved member that spans an opening mainly in compression and pushes outward on its supports.
  definitionZh: 主要以受壓方式跨越開口的弧形構件，對支座產生向外推力。
  related: [compression, shell-structure]
- en: shell structure
  zh: 殼體結構
  zhSynonyms: [薄殼結構]
  definition: A thin curved surface, such as a dome, that gains its strength from its shape.
  definitionZh: 靠曲面形狀取得強度的薄壁結構，例如穹頂。
  related: [arch, tensile-membrane-structure]
- en: tensile membrane structure
  zh: 張拉膜結構
  synonyms: [tensile fabric structure, membrane structure]
  zhSynonyms: [膜結構, 拉膜結構]
  definition: A roof of coated fabric held taut by cables and masts.
  definitionZh: 以纜索及桅杆拉緊塗層織物而成的上蓋。
  related: [tension, shell-structure]
- en: bracing
  zh: 支撐
  synonyms: [brace, wind bracing]
  zhSynonyms: [交叉支撐, 抗風支撐, 斜撐]
  definition: Members, usually diagonal, that stop a frame swaying or a member buckling.
  definitionZh: 防止框架側移或構件屈曲的桿件，通常斜向設置。
  related: [stability, strut, lateral-load]
- en: cantilever
  zh: 懸臂
  synonyms: [cantilever beam, cantilevered structure]
  zhSynonyms: [懸臂樑, 懸臂式結構]
  site: [飄陣]
  mainland: [悬挑, 挑梁]
  definition: A member fixed at one end and free at the other, with its top face in tension under gravity load.
  definitionZh: 一端固定、另一端懸空的構件，在重力荷載下頂部受拉。
  related: [cantilevered-slab, hogging-moment]
- en: span
  zh: 跨度
  zhSynonyms: [跨距]
  definition: The distance between the supports of a beam, slab or bridge.
  definitionZh: 樑、樓板或橋樑兩個支座之間的距離。
  related: [beam, deflection]
- en: link bridge
  zh: 連接橋
  synonyms: [skybridge]
  zhSynonyms: [連接天橋]
  mainland: [连廊]
  definition: An elevated walkway joining two buildings, usually free to slide at one end.
  definitionZh: 連接兩座建築物的架空通道，一端通常可以滑動。
  related: [truss, movement-joint]
- en: composite construction
  zh: 組合結構
  synonyms: [composite structure, steel-concrete composite]
  zhSynonyms: [鋼與混凝土組合結構]
  definition: Steel and concrete connected so that they carry load as one member.
  definitionZh: 把鋼材與混凝土連成一體、共同受力的結構形式。
  related: [composite-slab, shear-stud, concrete-filled-steel-tube]
- en: Code of Practice for Structural Use of Concrete
  zh: 混凝土結構作業守則
  synonyms: [Concrete Code]
  definition: The Buildings Department code for designing and building reinforced and prestressed concrete structures.
  definitionZh: 屋宇署就鋼筋混凝土及預應力混凝土結構的設計和建造發出的守則。
  related: [reinforced-concrete, limit-state-design]
- en: Code of Practice for the Structural Use of Steel
  zh: 鋼結構作業守則
  synonyms: [Steel Code]
  definition: The Buildings Department code for designing, fabricating and erecting steel and composite structures.
  definitionZh: 屋宇署就鋼結構及組合結構的設計、製造和架設發出的守則。
  related: [structural-steel, composite-construction]
- en: Code of Practice on Wind Effects in Hong Kong
  zh: 香港風力效應作業守則
  synonyms: [Wind Code]
  definition: The Buildings Department code for calculating the wind loads on buildings and their parts.
  definitionZh: 屋宇署就計算建築物及其構件所受風荷載發出的守則。
  related: [wind-load, wind-tunnel-test]
- en: Code of Practice for Dead and Imposed Loads
  zh: 恆載及外加荷載作業守則
  synonyms: [Loading Code]
  definition: The Buildings Department code giving material weights and minimum imposed loads for each use of a building.
  definitionZh: 屋宇署列明物料重量及各類用途最小外加荷載的守則。
  related: [dead-load, imposed-load]
- en: Eurocode
  zh: 歐洲規範
  synonyms: [Structural Eurocodes]
  zhSynonyms: [歐洲標準, 歐盟規範]
  mainland: [欧标]
  definition: One of the European structural design standards, used in Hong Kong for many public works including highway structures.
  definitionZh: 歐洲的結構設計標準，香港不少工務工程包括道路構築物均採用。
  related: [british-standard, limit-state-design]
- en: beam
  zh: 樑
  zhSynonyms: [梁, 橫樑]
  site: [陣, 石屎陣]
  definition: A horizontal member that carries load across a span mainly by bending.
  definitionZh: 主要以受彎方式跨越支座承受荷載的水平構件。
  related: [column, main-beam, bending-moment]
- en: main beam
  zh: 主樑
  synonyms: [primary beam]
  site: [主陣, 大陣]
  definition: A beam that spans between columns or walls and carries secondary beams.
  definitionZh: 跨於柱或牆之間並承托次樑的樑。
  related: [secondary-beam, girder]
- en: secondary beam
  zh: 次樑
  zhSynonyms: [副樑]
  site: [陣仔]
  definition: A beam that carries the slab and rests on main beams.
  definitionZh: 承托樓板並支承於主樑上的樑。
  related: [main-beam, joist]
- en: simply supported beam
  zh: 簡支樑
  definition: A single-span beam whose ends are free to rotate on their supports.
  definitionZh: 兩端可在支座上自由轉動的單跨樑。
  related: [continuous-beam, pinned-support]
- en: continuous beam
  zh: 連續樑
  definition: A beam that runs unbroken over three or more supports.
  definitionZh: 不間斷地跨越三個或以上支座的樑。
  related: [simply-supported-beam, hogging-moment]
- en: deep beam
  zh: 深樑
  definition: A beam so deep for its span that load passes to the supports by arching rather than ordinary bending.
  definitionZh: 高度相對跨度很大的樑，荷載主要以拱作用傳至支座。
  related: [transfer-beam, strut-and-tie-model]
- en: coupling beam
  zh: 連樑
  synonyms: [link beam]
  zhSynonyms: [連肢樑]
  definition: A short beam over an opening that joins two shear walls so that they act together.
  definitionZh: 位於洞口之上、使兩幅剪力牆共同受力的短樑。
  related: [shear-wall, core-wall]
- en: edge beam
  zh: 邊樑
  synonyms: [perimeter beam, spandrel beam]
  site: [邊陣]
  definition: A beam along the outer edge of a floor, often carrying the facade.
  definitionZh: 沿樓面外緣設置的樑，常用以承托外牆。
  related: [beam, torsion]
- en: upstand beam
  zh: 反樑
  synonyms: [inverted beam]
  site: [反陣]
  mainland: [上翻梁]
  definition: A beam that projects above the slab instead of below it, saving headroom.
  definitionZh: 凸出於樓板之上而非之下的樑，可保留下方淨高。
  related: [beam, edge-beam]
- en: ring beam
  zh: 環樑
  zhSynonyms: [圈樑]
  definition: A beam forming a closed loop that ties walls together or resists the thrust on a dome or shaft.
  definitionZh: 首尾相連成環的樑，用以拉結牆體或抵抗穹頂、豎井的推力。
  related: [tie-beam, capping-beam]
- en: tie beam
  zh: 繫樑
  zhSynonyms: [拉樑, 連繫樑]
  mainland: [系梁, 连系梁]
  definition: A beam that links columns or pile caps to restrain their relative movement.
  definitionZh: 連接柱或樁帽以限制其相對位移的樑。
  related: [ground-beam, tie]
- en: T-beam
  zh: T形樑
  synonyms: [tee beam, flanged beam]
  zhSynonyms: [T型樑]
  definition: A beam cast with the slab so that a strip of slab acts as its top flange.
  definitionZh: 與樓板一同澆築、以部分樓板作為上翼緣的樑。
  related: [flange, beam]
- en: lintel
  zh: 過樑
  synonyms: [lintol]
  zhSynonyms: [楣樑, 門楣, 窗楣]
  definition: A small beam over a door or window opening that carries the wall above.
  definitionZh: 設於門窗洞口之上、承托上方牆體的小樑。
  related: [beam, load-bearing-wall]
- en: girder
  zh: 大樑
  definition: A large principal beam that supports other beams or a bridge deck.
  definitionZh: 承托其他樑或橋面的大型主要橫樑。
  related: [plate-girder, main-beam]
- en: column
  zh: 柱
  synonyms: [stanchion, pillar]
  zhSynonyms: [支柱, 柱子]
  definition: A vertical member that carries floor and roof loads down mainly in compression.
  definitionZh: 主要以受壓方式把樓面及屋頂荷載向下傳遞的垂直構件。
  related: [beam, slender-column, axial-force]
- en: slender column
  zh: 細長柱
  zhSynonyms: [長柱]
  definition: A column thin enough for its sideways deflection to add bending that the design must allow for.
  definitionZh: 因較為細長，設計時須考慮側向撓曲所引起附加彎矩的柱。
  related: [slenderness-ratio, buckling]
- en: short column
  zh: 短柱
  definition: A column stocky enough for its capacity to depend on material strength rather than buckling.
  definitionZh: 較為粗短、承載力取決於材料強度而非屈曲的柱。
  related: [column, slender-column]
- en: hanger
  zh: 吊桿
  synonyms: [hanger post, hanger rod]
  zhSynonyms: [吊柱, 吊杆]
  definition: A vertical tension member that suspends a floor, canopy or services from the structure above.
  definitionZh: 把樓面、簷篷或設備懸掛於上方結構的垂直受拉構件。
  related: [tie, threaded-rod]
- en: slab
  zh: 樓板
  synonyms: [floor slab]
  zhSynonyms: [平板, 樓面板]
  site: [樓面, 石屎樓面]
  definition: A flat concrete element forming a floor or roof.
  definitionZh: 構成樓面或屋頂的平面混凝土構件。
  related: [one-way-slab, two-way-slab, flat-slab]
- en: one-way slab
  zh: 單向板
  zhSynonyms: [單向樓板]
  definition: A slab that spans in one direction, with its main bars running that way.
  definitionZh: 只沿一個方向跨越受力、主筋亦沿該方向放置的樓板。
  related: [two-way-slab, distribution-bar]
- en: two-way slab
  zh: 雙向板
  zhSynonyms: [雙向樓板]
  definition: A slab supported on four sides that bends in both directions.
  definitionZh: 四邊支承、沿兩個方向受彎的樓板。
  related: [one-way-slab, slab]
- en: flat slab
  zh: 無樑樓板
  synonyms: [flat plate]
  zhSynonyms: [無樑板]
  mainland: [无梁楼盖]
  definition: A slab that rests directly on columns without beams.
  definitionZh: 不設橫樑、直接由柱承托的樓板。
  related: [punching-shear, drop-panel]
- en: ribbed slab
  zh: 肋板
  zhSynonyms: [肋形樓板]
  mainland: [密肋楼盖]
  definition: A thin slab cast with closely spaced parallel ribs beneath to save weight.
  definitionZh: 底部設有密排平行肋條以減輕重量的薄樓板。
  related: [waffle-slab, slab]
- en: waffle slab
  zh: 井格樓板
  synonyms: [coffered slab]
  zhSynonyms: [格子樓板]
  mainland: [双向密肋楼盖]
  definition: A slab with ribs in two directions, leaving a grid of recesses underneath.
  definitionZh: 雙向設肋、底部呈方格凹槽的樓板。
  related: [ribbed-slab, two-way-slab]
- en: cantilevered slab
  zh: 懸臂式平板
  synonyms: [cantilever slab]
  zhSynonyms: [懸臂板, 懸臂樓板]
  mainland: [悬挑板]
  definition: A slab supported along one edge, as in canopies and balconies, which depends on its top bars staying in position and free of rust.
  definitionZh: 只沿一邊支承的平板，常見於簷篷及露台，其安全取決於面層鋼筋位置正確及沒有銹蝕。
  related: [cantilever, top-bar]
- en: suspended slab
  zh: 懸空樓板
  synonyms: [suspended floor]
  zhSynonyms: [架空樓板]
  definition: A slab that spans between supports rather than bearing on the ground.
  definitionZh: 跨於支座之間而非由地面承托的樓板。
  related: [ground-slab, slab]
- en: ground slab
  zh: 地台板
  synonyms: [on-grade slab, slab on grade, ground-bearing slab]
  zhSynonyms: [地面板]
  mainland: [地坪]
  definition: A concrete slab laid on and supported by compacted ground.
  definitionZh: 鋪築於壓實地面並由其直接承托的混凝土板。
  related: [suspended-slab, blinding]
- en: drop panel
  zh: 柱頂托板
  zhSynonyms: [托板]
  definition: A local thickening of a flat slab round a column to resist punching and hogging.
  definitionZh: 無樑樓板在柱周圍局部加厚的部分，用以抵抗衝剪及負彎矩。
  related: [flat-slab, column-head]
- en: column head
  zh: 柱帽
  synonyms: [column capital]
  zhSynonyms: [柱頭]
  definition: The enlarged top of a column that spreads its support under a flat slab.
  definitionZh: 柱頂擴大的部分，用以加大對無樑樓板的支承範圍。
  related: [drop-panel, punching-shear]
- en: load-bearing wall
  zh: 承重牆
  synonyms: [structural wall, bearing wall]
  zhSynonyms: [結構牆, 主力牆, 受力牆]
  definition: A wall that carries floors or other parts of the building as well as its own weight.
  definitionZh: 除本身重量外，還承托樓面或建築物其他部分的牆。
  related: [shear-wall, structural-element]
- en: masonry
  zh: 砌體
  synonyms: [masonry structure]
  zhSynonyms: [砌體結構, 磚石結構]
  definition: Construction of bricks, blocks or stones bedded in mortar, strong in compression but weak in tension.
  definitionZh: 以砂漿把磚、砌塊或石塊砌成的構造，抗壓強而抗拉弱。
  related: [brickwork, blockwork, mortar]
- en: screen wall
  zh: 地庫外牆
  synonyms: [basement wall, basement screen wall]
  zhSynonyms: [地庫牆, 地庫擋土牆]
  mainland: [地下室外墙]
  definition: In Hong Kong structural drawings, the permanent reinforced concrete wall round a basement that resists soil and water pressure.
  definitionZh: 在香港的結構圖則中，指圍繞地庫、抵抗土壓力及水壓的永久鋼筋混凝土牆。
  related: [earth-pressure, diaphragm-wall, waterstop]
- en: corbel
  zh: 牛腿
  zhSynonyms: [托臂, 樑托]
  definition: A short, deep projection from a column or wall that seats a beam.
  definitionZh: 從柱或牆伸出、用以承托樑的短而深的構件。
  related: [nib, strut-and-tie-model]
- en: haunch
  zh: 樑腋
  zhSynonyms: [加腋]
  definition: A deepening of a beam near its support, where the moment is greatest.
  definitionZh: 樑在彎矩最大的支座附近加深的部分。
  related: [portal-frame, beam]
- en: nib
  zh: 挑耳
  synonyms: [concrete nib]
  definition: A small continuous ledge on a beam or wall that supports a slab or cladding.
  definitionZh: 沿樑或牆伸出的連續小凸緣，用以承托樓板或覆蓋層。
  related: [corbel, precast-concrete]
- en: plinth
  zh: 基座
  synonyms: [machine base]
  zhSynonyms: [底座]
  site: [石屎躉]
  mainland: [设备基础]
  definition: A raised concrete base for equipment, a tank or a post.
  definitionZh: 承放設備、水箱或支柱的凸起混凝土座。
  related: [base-plate, holding-down-bolt]
- en: beam-column joint
  zh: 樑柱節點
  zhSynonyms: [樑柱接點]
  definition: The zone where beams meet a column, heavily stressed in shear and often congested with bars.
  definitionZh: 樑與柱交接的區域，承受很大剪力，鋼筋通常十分密集。
  related: [moment-frame, stirrup]
- en: strut
  zh: 支撐桿
  synonyms: [compression member]
  zhSynonyms: [撐桿, 壓桿, 橫撐, 支撐]
  site: [頂撐, 橫頂]
  mainland: [内支撑]
  definition: A member that works in compression, as in a truss or across an excavation to hold the walls apart.
  definitionZh: 承受壓力的桿件，例如桁架的壓桿或橫跨挖掘坑頂住擋土牆的支撐。
  related: [tie, excavation-and-lateral-support, buckling]
- en: tie
  zh: 拉桿
  synonyms: [tension member, tie member]
  zhSynonyms: [繫桿]
  definition: A member that works in tension to hold parts of a structure together.
  definitionZh: 承受拉力、把結構各部分拉結在一起的桿件。
  related: [strut, robustness]
- en: load
  zh: 荷載
  synonyms: [loading, action]
  zhSynonyms: [負荷, 載荷, 荷重]
  definition: A force acting on a structure, from weight, use, wind, earth or water.
  definitionZh: 由重量、使用、風、泥土或水等施加於結構的力。
  related: [dead-load, imposed-load, wind-load]
- en: dead load
  zh: 恆載
  abbreviations: [DL]
  synonyms: [permanent load]
  zhSynonyms: [靜荷載, 靜載, 恆荷載]
  mainland: [永久荷载, 恒荷载]
  chapter: 123Q
  definition: The unchanging weight of the structure and of everything permanently fixed to it.
  definitionZh: 結構本身及永久固定其上各物件的不變重量。
  related: [imposed-load, self-weight, superimposed-dead-load]
- en: imposed load
  zh: 外加荷載
  abbreviations: [LL]
  synonyms: [live load, variable load]
  zhSynonyms: [活荷載, 活載]
  mainland: [可变荷载, 活荷载]
  chapter: 123Q
  definition: Load arising from the use of a building, such as people, furniture, goods and vehicles.
  definitionZh: 因使用建築物而產生的荷載，例如人、傢俬、貨物及車輛。
  related: [dead-load, load-combination]
- en: superimposed dead load
  zh: 附加恆載
  abbreviations: [SDL]
  definition: The permanent weight of finishes, ceilings, services and fixed partitions, beyond that of the structure.
  definitionZh: 結構自重以外，飾面、天花、屋宇裝備及固定間隔的永久重量。
  related: [dead-load, self-weight]
- en: self-weight
  zh: 自重
  abbreviations: [SW]
  definition: The weight of a structural member itself.
  definitionZh: 結構構件本身的重量。
  related: [dead-load, density]
- en: wind load
  zh: 風荷載
  abbreviations: [WL]
  synonyms: [wind loading]
  zhSynonyms: [風力荷載, 風載]
  chapter: 123Q
  definition: The pushing and suction forces of wind on a building, which usually govern the lateral design of Hong Kong towers.
  definitionZh: 風對建築物產生的壓力及吸力，通常是香港高樓抗側力設計的主導因素。
  related: [wind-pressure, lateral-load, wind-tunnel-test]
- en: point load
  zh: 集中荷載
  synonyms: [concentrated load]
  zhSynonyms: [點荷載]
  definition: A load applied over a very small area, such as a wheel or post.
  definitionZh: 作用於很小面積的荷載，例如車輪或支柱的壓力。
  related: [uniformly-distributed-load, line-load]
- en: uniformly distributed load
  zh: 均布荷載
  abbreviations: [UDL]
  synonyms: [distributed load]
  zhSynonyms: [均佈荷載, 分布荷載, 均勻分布荷載]
  definition: A load spread evenly along a length or over an area.
  definitionZh: 沿長度或面積平均分布的荷載。
  related: [point-load, line-load]
- en: line load
  zh: 線荷載
  synonyms: [knife-edge load]
  definition: A load acting along a line, such as a wall standing on a slab.
  definitionZh: 沿一條線作用的荷載，例如樓板上的牆。
  related: [point-load, uniformly-distributed-load]
- en: lateral load
  zh: 橫向荷載
  synonyms: [horizontal load]
  zhSynonyms: [側向荷載, 水平荷載]
  definition: A sideways load from wind, earthquake, soil or water.
  definitionZh: 由風、地震、泥土或水產生的水平方向荷載。
  related: [wind-load, shear-wall]
- en: dynamic load
  zh: 動力荷載
  zhSynonyms: [動荷載]
  definition: A load that changes fast enough to make a structure vibrate, as from machines or crowds.
  definitionZh: 變化迅速而令結構振動的荷載，例如來自機器或人群。
  related: [natural-frequency, impact-load]
- en: impact load
  zh: 撞擊荷載
  zhSynonyms: [衝擊荷載]
  definition: A sudden short force from a collision or falling object.
  definitionZh: 由碰撞或物件墮下造成的瞬間作用力。
  related: [dynamic-load, robustness]
- en: seismic load
  zh: 地震荷載
  synonyms: [earthquake load, seismic action]
  mainland: [地震作用]
  definition: The inertia forces that ground shaking sets up in a structure.
  definitionZh: 地面震動在結構中引起的慣性力。
  related: [ductility, lateral-load]
- en: thermal load
  zh: 溫度荷載
  synonyms: [temperature load, thermal action]
  mainland: [温度作用]
  definition: The forces that arise when a structure is restrained from expanding or contracting with temperature.
  definitionZh: 結構隨溫度脹縮而受到約束時產生的作用力。
  related: [coefficient-of-thermal-expansion, movement-joint]
- en: seismic design
  zh: 抗震設計
  synonyms: [earthquake-resistant design]
  definition: Designing and detailing a structure to withstand earthquake shaking without collapse.
  definitionZh: 使結構能抵受地震而不倒塌的設計及構造安排。
  related: [seismic-load, ductility]
- en: characteristic load
  zh: 特徵荷載
  synonyms: [unfactored load]
  mainland: [荷载标准值]
  definition: The basic value of a load before any safety factor is applied.
  definitionZh: 未乘以安全系數的荷載基本數值。
  related: [design-load, partial-safety-factor]
- en: design load
  zh: 設計荷載
  synonyms: [factored load]
  mainland: [荷载设计值]
  definition: The load a member is designed for, in limit state design the characteristic load times its partial factor.
  definitionZh: 設計構件所用的荷載，在極限狀態設計中為特徵荷載乘以分項系數。
  related: [characteristic-load, load-combination]
- en: working load
  zh: 工作荷載
  synonyms: [service load]
  zhSynonyms: [使用荷載]
  definition: The unfactored load that a member or pile carries in normal use.
  definitionZh: 構件或樁在正常使用時承受、未乘以安全系數的荷載。
  related: [design-load, allowable-stress, pile-load-test]
- en: load combination
  zh: 荷載組合
  zhSynonyms: [組合荷載]
  definition: A set of loads assumed to act together, each with its own factor.
  definitionZh: 假設同時作用的一組荷載，各配以相應系數。
  related: [design-load, partial-safety-factor]
- en: partial safety factor
  zh: 分項安全系數
  synonyms: [partial factor, load factor]
  zhSynonyms: [分項系數, 荷載系數]
  definition: A factor that raises a load or lowers a material strength to allow for uncertainty.
  definitionZh: 為顧及不確定因素而加大荷載或折減材料強度的系數。
  related: [limit-state-design, factor-of-safety]
- en: factor of safety
  zh: 安全系數
  abbreviations: [FOS, FS]
  synonyms: [safety factor]
  zhSynonyms: [安全係數]
  definition: The ratio of the resistance available to the load or disturbing force applied.
  definitionZh: 可用抗力與所受荷載或破壞力的比值。
  related: [partial-safety-factor, slope-stability]
- en: tributary area
  zh: 從屬面積
  zhSynonyms: [受荷面積]
  definition: The area of floor whose load goes to a particular beam or column.
  definitionZh: 荷載由某一樑或柱承擔的樓面範圍。
  related: [load-path, column]
- en: wind pressure
  zh: 風壓
  definition: The force of wind per unit area, which increases with height and exposure.
  definitionZh: 每單位面積所受的風力，隨高度及空曠程度增加。
  related: [wind-load, wind-tunnel-test]
- en: wind tunnel test
  zh: 風洞測試
  zhSynonyms: [風洞試驗]
  definition: A test on a scale model of a building and its surroundings to measure wind loads and motion.
  definitionZh: 以建築物及周邊環境的比例模型量度風荷載及擺動的測試。
  related: [wind-load, wind-pressure]
- en: limit state design
  zh: 極限狀態設計
  abbreviations: [LSD]
  definition: A design method that uses partial factors to check separately against collapse and against unfitness for use.
  definitionZh: 以分項系數分別查核結構不會倒塌及能正常使用的設計方法。
  related: [ultimate-limit-state, serviceability-limit-state]
- en: ultimate limit state
  zh: 承載能力極限狀態
  abbreviations: [ULS]
  zhSynonyms: [最終極限狀態, 承載力極限狀態]
  definition: The condition at which a structure would fail by rupture, buckling or overturning.
  definitionZh: 結構即將因斷裂、屈曲或傾覆而破壞的狀態。
  related: [serviceability-limit-state, design-load]
- en: serviceability limit state
  zh: 正常使用極限狀態
  abbreviations: [SLS]
  zhSynonyms: [使用極限狀態]
  definition: The condition beyond which deflection, cracking or vibration makes a structure unfit for normal use.
  definitionZh: 撓度、裂縫或振動達到影響結構正常使用的狀態。
  related: [ultimate-limit-state, deflection, crack-width]
- en: design working life
  zh: 設計使用年限
  synonyms: [design life]
  zhSynonyms: [設計壽命, 設計使用期]
  definition: The period for which a structure is meant to serve with routine maintenance but no major repair.
  definitionZh: 結構在只需例行保養而毋須大修下預期可使用的年期。
  related: [durability, concrete-cover]
- en: robustness
  zh: 整體穩固性
  synonyms: [structural integrity]
  zhSynonyms: [堅固性]
  mainland: [鲁棒性]
  definition: The ability of a structure to survive accidental local damage without a far larger collapse.
  definitionZh: 結構在意外局部受損後不致大範圍倒塌的能力。
  related: [progressive-collapse, tie]
- en: progressive collapse
  zh: 連續倒塌
  synonyms: [disproportionate collapse]
  zhSynonyms: [漸進式倒塌]
  definition: A chain of failures in which the loss of one member brings down much of the structure.
  definitionZh: 一個構件失效引發連鎖破壞，令結構大範圍倒塌。
  related: [robustness, load-path]
- en: ductility
  zh: 延性
  zhSynonyms: [延展性]
  definition: The ability to deform a long way after yielding without breaking, giving warning of failure.
  definitionZh: 屈服後仍能大幅變形而不斷裂的能力，可在破壞前給予預警。
  related: [plastic-hinge, elongation]
- en: durability
  zh: 耐久性
  zhSynonyms: [耐用性]
  definition: The ability of a structure or material to resist weather, chemicals and wear over its life.
  definitionZh: 結構或物料在使用期內抵受天氣、化學侵蝕及磨損的能力。
  related: [concrete-cover, design-working-life, carbonation]
- en: stability
  zh: 穩定性
  synonyms: [structural stability]
  definition: The ability of a structure to stay in equilibrium without toppling, sliding, floating or buckling.
  definitionZh: 結構保持平衡而不傾覆、滑動、上浮或屈曲的能力。
  related: [bracing, buckling, factor-of-safety]
- en: stress
  zh: 應力
  definition: Internal force per unit area of a material, usually given in megapascals.
  definitionZh: 材料每單位面積所受的內力，通常以兆帕斯卡表示。
  related: [strain, allowable-stress]
- en: strain
  zh: 應變
  definition: Change in length divided by original length.
  definitionZh: 長度變化與原有長度的比值。
  related: [stress, strain-gauge, modulus-of-elasticity]
- en: tension
  zh: 拉力
  synonyms: [tensile force]
  zhSynonyms: [張力, 受拉]
  definition: A force that stretches a member.
  definitionZh: 把構件拉長的力。
  related: [compression, tensile-strength]
- en: compression
  zh: 壓力
  synonyms: [compressive force]
  zhSynonyms: [受壓, 壓縮]
  definition: A force that shortens or squeezes a member.
  definitionZh: 把構件壓短或擠壓的力。
  related: [tension, compressive-strength]
- en: axial force
  zh: 軸向力
  synonyms: [axial load]
  zhSynonyms: [軸力, 軸向荷載]
  definition: Tension or compression acting along the length of a member.
  definitionZh: 沿構件長度方向作用的拉力或壓力。
  related: [column, eccentricity]
- en: shear force
  zh: 剪力
  synonyms: [shear]
  zhSynonyms: [剪切力]
  definition: An internal force that tends to slide one section of a member past the next.
  definitionZh: 使構件相鄰截面互相錯動的內力。
  related: [stirrup, punching-shear, bending-moment]
- en: shear stress
  zh: 剪應力
  mainland: [切应力]
  definition: Force per unit area acting parallel to a section.
  definitionZh: 沿截面方向作用於每單位面積的力。
  related: [shear-force, stress, shear-strength]
- en: bending moment
  zh: 彎矩
  abbreviations: [BM]
  synonyms: [moment]
  zhSynonyms: [彎曲力矩, 力矩]
  definition: The internal turning effect that bends a member, stretching one face and compressing the other.
  definitionZh: 使構件彎曲的內力矩，令一面受拉、另一面受壓。
  related: [sagging-moment, hogging-moment, shear-force]
- en: sagging moment
  zh: 正彎矩
  synonyms: [positive moment, sagging]
  definition: A bending moment that puts the bottom of a member in tension, typically at mid-span.
  definitionZh: 令構件底部受拉的彎矩，多見於跨中。
  related: [hogging-moment, bottom-bar]
- en: hogging moment
  zh: 負彎矩
  synonyms: [negative moment, hogging]
  definition: A bending moment that puts the top of a member in tension, typically over supports.
  definitionZh: 令構件頂部受拉的彎矩，多見於支座之上。
  related: [sagging-moment, top-bar]
- en: overturning moment
  zh: 傾覆力矩
  zhSynonyms: [傾覆彎矩]
  definition: The moment from wind, earth or other lateral load that tends to tip a structure about its base.
  definitionZh: 由風、泥土等橫向荷載產生、使結構繞底部翻倒的力矩。
  related: [stability, lateral-load, tension-pile]
- en: torsion
  zh: 扭轉
  synonyms: [torsional moment]
  zhSynonyms: [扭力, 扭矩]
  definition: Twisting of a member or building about its own axis.
  definitionZh: 構件或建築物繞自身軸線扭動的作用。
  related: [edge-beam, shear-force]
- en: punching shear
  zh: 衝剪
  zhSynonyms: [衝切, 沖剪, 衝剪力, 沖切]
  mainland: [冲切]
  definition: The tendency of a column or concentrated load to push through a slab or cap.
  definitionZh: 柱或集中荷載把樓板或樁帽衝穿的剪切作用。
  related: [flat-slab, drop-panel]
- en: deflection
  zh: 撓度
  zhSynonyms: [撓曲, 變位]
  definition: The distance a member moves from its original line under load.
  definitionZh: 構件受荷載後偏離原來位置的距離。
  related: [camber, stiffness, serviceability-limit-state]
- en: displacement
  zh: 位移
  definition: The change in position of a point on a structure or in the ground.
  definitionZh: 結構或地層中某一點的位置變化。
  related: [deflection, storey-drift, settlement]
- en: camber
  zh: 預拱
  synonyms: [precamber, pre-camber]
  zhSynonyms: [預拱度]
  mainland: [起拱]
  definition: A slight upward curve built into a beam or its formwork to offset later deflection.
  definitionZh: 在樑或其模板預設的輕微上拱，以抵銷日後的撓度。
  related: [deflection, span]
- en: buckling
  zh: 屈曲
  zhSynonyms: [壓曲]
  mainland: [失稳]
  definition: Sudden sideways bowing of a slender member or plate under compression.
  definitionZh: 細長構件或薄板受壓時突然側向彎曲的現象。
  related: [slenderness-ratio, effective-length]
- en: lateral-torsional buckling
  zh: 側向扭轉屈曲
  abbreviations: [LTB]
  mainland: [弯扭屈曲]
  definition: Failure of a beam by moving sideways and twisting where its compression flange is unrestrained.
  definitionZh: 樑的受壓翼緣缺乏約束，以致側移並扭轉的破壞。
  related: [buckling, flange]
- en: slenderness ratio
  zh: 長細比
  synonyms: [slenderness]
  zhSynonyms: [細長比]
  definition: Effective length divided by radius of gyration or thickness, indicating how readily a member buckles.
  definitionZh: 有效長度與迴轉半徑或厚度之比，反映構件是否容易屈曲。
  related: [effective-length, radius-of-gyration]
- en: effective length
  zh: 有效長度
  mainland: [计算长度]
  definition: The length used in buckling checks, adjusted for how the ends of a member are held.
  definitionZh: 按構件兩端約束情況調整、用於屈曲驗算的長度。
  related: [slenderness-ratio, buckling]
- en: effective depth
  zh: 有效深度
  mainland: [截面有效高度]
  definition: The distance from the compression face of a concrete section to the centre of its tension bars.
  definitionZh: 混凝土截面受壓邊緣至受拉鋼筋中心的距離。
  related: [lever-arm, concrete-cover]
- en: stiffness
  zh: 剛度
  synonyms: [rigidity]
  zhSynonyms: [勁度]
  definition: The force needed to produce a unit movement in a member or structure.
  definitionZh: 使構件或結構產生單位位移所需的力。
  related: [deflection, modulus-of-elasticity]
- en: second moment of area
  zh: 截面慣性矩
  synonyms: [moment of inertia]
  zhSynonyms: [慣性矩, 截面二次矩]
  definition: A property of a cross-section's shape that determines its bending stiffness.
  definitionZh: 由截面形狀決定、反映抗彎剛度的幾何性質。
  related: [section-modulus, stiffness]
- en: section modulus
  zh: 截面模量
  zhSynonyms: [截面模數]
  mainland: [截面抵抗矩]
  definition: A section property that, multiplied by a stress, gives the bending moment the section carries.
  definitionZh: 乘以應力即得出截面所承受彎矩的幾何性質。
  related: [second-moment-of-area, bending-moment]
- en: radius of gyration
  zh: 迴轉半徑
  zhSynonyms: [回轉半徑]
  definition: The square root of the second moment of area divided by the area, used in buckling checks.
  definitionZh: 截面慣性矩除以面積所得的平方根，用於屈曲驗算。
  related: [slenderness-ratio, second-moment-of-area]
- en: neutral axis
  zh: 中性軸
  zhSynonyms: [中和軸]
  definition: The line in a bent section where the material is neither stretched nor compressed.
  definitionZh: 受彎截面上既不受拉亦不受壓的一條線。
  related: [bending-moment, lever-arm]
- en: eccentricity
  zh: 偏心距
  zhSynonyms: [偏心]
  definition: The offset between a load and the centre of the member carrying it, which causes bending.
  definitionZh: 荷載作用點與構件中心的距離，會引起彎矩。
  related: [axial-force, bending-moment]
- en: reaction
  zh: 反力
  synonyms: [support reaction]
  zhSynonyms: [支座反力, 反作用力]
  definition: The force with which a support holds up a member.
  definitionZh: 支座對構件施加的承托力。
  related: [fixed-support, pinned-support]
- en: fixed support
  zh: 固定支座
  synonyms: [fixed end, encastre]
  zhSynonyms: [固定端]
  definition: A support that prevents both movement and rotation.
  definitionZh: 同時限制位移及轉動的支座。
  related: [pinned-support, cantilever]
- en: pinned support
  zh: 鉸支座
  synonyms: [pin joint, hinged support, pinned connection]
  zhSynonyms: [鉸接]
  definition: A support that holds a member in position but lets it rotate.
  definitionZh: 限制構件位移但容許其轉動的支座。
  related: [fixed-support, simply-supported-beam]
- en: statically indeterminate structure
  zh: 超靜定結構
  synonyms: [indeterminate structure]
  zhSynonyms: [靜不定結構]
  definition: A structure with more restraints than equilibrium needs, so that its internal forces depend on member stiffness.
  definitionZh: 約束多於維持平衡所需的結構，其內力取決於各構件的剛度。
  related: [continuous-beam, structural-analysis]
- en: roller support
  zh: 滾動支座
  synonyms: [sliding support]
  zhSynonyms: [滑動支座]
  mainland: [可动铰支座]
  definition: A support that carries load in one direction while letting the member slide and rotate.
  definitionZh: 只承受一個方向的力、容許構件滑動及轉動的支座。
  related: [pinned-support, fixed-support]
- en: plastic hinge
  zh: 塑性鉸
  definition: A zone that has yielded in bending and rotates at nearly constant moment.
  definitionZh: 受彎屈服後，在彎矩大致不變下繼續轉動的區段。
  related: [ductility, moment-redistribution]
- en: moment redistribution
  zh: 彎矩重分布
  zhSynonyms: [彎矩重分配]
  mainland: [弯矩调幅]
  definition: Shifting design moment from one section of a continuous member to another, relying on ductility.
  definitionZh: 利用延性把連續構件某截面的設計彎矩轉移至其他截面。
  related: [continuous-beam, plastic-hinge]
- en: P-delta effect
  zh: 二階效應
  synonyms: [second-order effect]
  zhSynonyms: [P-Δ效應]
  definition: The extra bending caused by vertical load acting on a structure that has swayed.
  definitionZh: 垂直荷載作用於已側移的結構而產生的附加彎矩。
  related: [storey-drift, slender-column]
- en: storey drift
  zh: 層間位移
  synonyms: [inter-storey drift, lateral drift, sway]
  zhSynonyms: [層間側移]
  definition: The sideways movement of one floor relative to the floor below.
  definitionZh: 某一樓層相對於下一層的水平位移。
  related: [lateral-load, p-delta-effect]
- en: natural frequency
  zh: 自然頻率
  zhSynonyms: [固有頻率]
  mainland: [自振频率]
  definition: The rate at which a structure vibrates freely; loads repeating at this rate cause resonance.
  definitionZh: 結構自由振動的頻率，荷載以此頻率重複作用便會引起共振。
  related: [dynamic-load, tuned-mass-damper]
- en: tuned mass damper
  zh: 調諧質量阻尼器
  abbreviations: [TMD]
  zhSynonyms: [阻尼器]
  definition: A suspended or sprung weight that moves against a tower or footbridge to reduce its vibration.
  definitionZh: 以懸掛或彈簧承托的重物作反向運動，從而減低高樓或行人橋振動的裝置。
  related: [natural-frequency, wind-load]
- en: fatigue
  zh: 疲勞
  synonyms: [metal fatigue]
  zhSynonyms: [金屬疲勞]
  definition: Gradual cracking under many repetitions of a stress lower than the static strength.
  definitionZh: 材料在低於靜力強度的應力反覆作用下逐漸開裂。
  related: [dynamic-load, weld-defect]
- en: finite element analysis
  zh: 有限元分析
  abbreviations: [FEA, FEM]
  synonyms: [finite element method]
  zhSynonyms: [有限元素分析, 有限元法]
  definition: Computer analysis that divides a structure or the ground into small elements to find stresses and movements.
  definitionZh: 把結構或土體劃分成細小單元，以電腦計算應力及位移的方法。
  related: [structural-analysis, stress]
- en: strut-and-tie model
  zh: 拉壓桿模型
  abbreviations: [STM]
  zhSynonyms: [壓桿拉桿模型]
  definition: A design method that treats a deep concrete region as a truss of concrete struts and steel ties.
  definitionZh: 把深厚混凝土區域視為由混凝土壓桿及鋼筋拉桿組成桁架的設計方法。
  related: [deep-beam, pile-cap, corbel]
- en: bending moment diagram
  zh: 彎矩圖
  abbreviations: [BMD]
  definition: A plot of how bending moment varies along a member.
  definitionZh: 顯示彎矩沿構件變化的圖。
  related: [bending-moment, point-of-contraflexure]
- en: shear force diagram
  zh: 剪力圖
  abbreviations: [SFD]
  definition: A plot of how shear force varies along a member.
  definitionZh: 顯示剪力沿構件變化的圖。
  related: [shear-force, bending-moment-diagram]
- en: point of contraflexure
  zh: 反彎點
  synonyms: [inflection point]
  definition: The point where bending changes from sagging to hogging and the moment is zero.
  definitionZh: 彎矩由正轉負、數值為零的位置。
  related: [bending-moment-diagram, curtailment]
- en: lever arm
  zh: 力臂
  zhSynonyms: [內力臂]
  definition: The distance between the tension and compression forces in a bent section, or from a force to its pivot.
  definitionZh: 受彎截面內拉力與壓力之間的距離，或力至支點的垂直距離。
  related: [effective-depth, neutral-axis]
- en: allowable stress
  zh: 容許應力
  synonyms: [permissible stress]
  mainland: [许用应力]
  definition: The highest stress permitted under working load, found by dividing strength by a factor of safety.
  definitionZh: 工作荷載下准許的最高應力，由強度除以安全系數得出。
  related: [stress, factor-of-safety]
- en: load-carrying capacity
  zh: 承載能力
  synonyms: [loading capacity, structural capacity]
  zhSynonyms: [負荷能力, 承重能力]
  definition: The greatest load that a member or floor can safely support.
  definitionZh: 構件或樓面可安全承受的最大荷載。
  related: [design-load, structural-appraisal]
- en: reinforced concrete
  zh: 鋼筋混凝土
  abbreviations: [RC]
  site: [鋼筋石屎]
  mainland: [钢筋砼]
  definition: Concrete with embedded steel bars, the concrete taking compression and the steel tension.
  definitionZh: 內藏鋼筋的混凝土，由混凝土抗壓、鋼筋抗拉。
  related: [concrete, reinforcement, prestressed-concrete]
- en: reinforcement
  zh: 鋼筋
  synonyms: [rebar, reinforcing bar, steel reinforcement, steel bar, reinforcement bar, re-bar, reinforcing steel]
  site: [鐵, 鐵枝, 鐵支]
  definition: Steel bars cast into concrete to carry tension and control cracking.
  definitionZh: 埋於混凝土內以承受拉力及控制裂縫的鋼條。
  related: [main-bar, stirrup, high-yield-steel-bar]
- en: steel fixing
  zh: 鋼筋屈紮
  synonyms: [rebar fixing, bar fixing, bar bending and fixing]
  zhSynonyms: [紮鐵工程, 綁紮鋼筋]
  site: [紮鐵, 扎鐵]
  mainland: [钢筋绑扎]
  definition: Cutting and bending reinforcement and tying it in position before concreting.
  definitionZh: 在澆灌混凝土前把鋼筋剪裁、屈製並綁紮就位的工序。
  related: [bar-bender-and-fixer, tying-wire, bar-bending-schedule]
- en: main bar
  zh: 主筋
  synonyms: [main reinforcement, longitudinal bar]
  zhSynonyms: [主鋼筋]
  site: [主鐵]
  mainland: [受力筋, 纵筋]
  definition: A bar that carries the principal tension or compression along a member.
  definitionZh: 沿構件承受主要拉力或壓力的鋼筋。
  related: [distribution-bar, stirrup]
- en: distribution bar
  zh: 分布鋼筋
  synonyms: [secondary reinforcement, distribution steel]
  zhSynonyms: [分佈筋, 副筋]
  mainland: [分布筋]
  definition: A bar laid across the main bars to spread load and limit shrinkage cracks.
  definitionZh: 與主筋垂直放置、用以分散荷載及限制收縮裂縫的鋼筋。
  related: [main-bar, one-way-slab]
- en: stirrup
  zh: 箍筋
  synonyms: [link, shear link, binder, shear reinforcement]
  zhSynonyms: [鋼箍, 抗剪鋼筋, 鐙筋]
  site: [絡仔, 箍, 鐵箍]
  definition: A bar bent into a loop round the main bars to resist shear and hold them in place.
  definitionZh: 圍繞主筋屈成環狀的鋼筋，用以抗剪及固定主筋。
  related: [main-bar, shear-force, hook]
- en: starter bar
  zh: 預留鋼筋
  synonyms: [starter]
  zhSynonyms: [插筋]
  site: [插鐵, 預留鐵, 留鐵]
  definition: A bar left projecting from one pour to lap with the reinforcement of the next.
  definitionZh: 從已澆築部分伸出、供下一段鋼筋搭接的鋼筋。
  related: [lap, construction-joint, coupler]
- en: dowel bar
  zh: 傳力桿
  synonyms: [dowel]
  zhSynonyms: [銷釘, 暗銷]
  definition: A short bar across a joint that transfers shear from one side to the other.
  definitionZh: 橫跨接縫、把剪力由一邊傳至另一邊的短鋼條。
  related: [contraction-joint, starter-bar]
- en: top bar
  zh: 面層鋼筋
  synonyms: [top reinforcement, top steel]
  zhSynonyms: [面筋, 頂部鋼筋]
  site: [面鐵]
  mainland: [负筋]
  definition: A bar near the upper face of a slab or beam, resisting hogging.
  definitionZh: 靠近樓板或樑頂面、抵抗負彎矩的鋼筋。
  related: [bottom-bar, hogging-moment, bar-chair]
- en: bottom bar
  zh: 底層鋼筋
  synonyms: [bottom reinforcement, bottom steel]
  zhSynonyms: [底筋]
  site: [底鐵]
  definition: A bar near the underside of a slab or beam, resisting sagging.
  definitionZh: 靠近樓板或樑底面、抵抗正彎矩的鋼筋。
  related: [top-bar, sagging-moment]
- en: side bar
  zh: 腰筋
  synonyms: [side reinforcement, skin reinforcement]
  zhSynonyms: [側面鋼筋]
  site: [腰鐵]
  definition: A horizontal bar along the side of a deep beam or cap to control cracking.
  definitionZh: 沿較深的樑或樁帽側面放置、用以控制裂縫的水平鋼筋。
  related: [deep-beam, crack-width]
- en: bent-up bar
  zh: 彎起鋼筋
  zhSynonyms: [彎起筋]
  definition: A bottom bar bent diagonally upward near a support to help resist shear.
  definitionZh: 在支座附近斜向上屈起以協助抗剪的底層鋼筋。
  related: [stirrup, bottom-bar]
- en: trimming bar
  zh: 洞口加強筋
  synonyms: [trimmer bar]
  zhSynonyms: [孔邊加固鋼筋]
  definition: An extra bar round an opening that replaces interrupted bars and controls corner cracks.
  definitionZh: 洞口四周的附加鋼筋，用以補回被截斷的鋼筋及控制角位裂縫。
  related: [reinforcement, crack]
- en: U-bar
  zh: U形鋼筋
  synonyms: [hairpin bar]
  site: [U鐵]
  mainland: [U形筋]
  definition: A bar bent to a U shape to close and anchor the edge of a slab or the end of a wall or beam.
  definitionZh: 屈成U形、用以封閉及錨固板邊、牆端或樑端的鋼筋。
  related: [anchorage-length, shape-code]
- en: bar chair
  zh: 鋼筋支架
  synonyms: [rebar chair, chair]
  zhSynonyms: [鋼筋座]
  site: [櫈仔, 鐵櫈仔, 凳仔]
  mainland: [马凳筋, 马凳]
  definition: A bent steel support that holds the top layer of bars at the right height.
  definitionZh: 把面層鋼筋承托於正確高度的屈製鋼架。
  related: [top-bar, spacer]
- en: spacer
  zh: 墊塊
  synonyms: [cover block, spacer block, bar spacer]
  zhSynonyms: [定位墊塊, 鋼筋墊塊]
  site: [磚仔, 沙磚]
  mainland: [保护层垫块]
  definition: A small concrete or plastic piece that holds bars off the formwork to give the specified cover.
  definitionZh: 把鋼筋與模板隔開以確保保護層厚度的細小混凝土或塑膠件。
  related: [concrete-cover, bar-chair]
- en: tying wire
  zh: 紮鐵線
  synonyms: [binding wire, tie wire]
  zhSynonyms: [扎鐵線, 綁紮鐵線, 紮線]
  site: [鐵線]
  mainland: [扎丝, 绑扎丝]
  definition: Soft annealed wire twisted round bars where they cross to hold them in position.
  definitionZh: 在鋼筋交叉處扭緊以固定位置的退火軟鐵線。
  related: [reinforcement, reinforcement-cage]
- en: reinforcement cage
  zh: 鋼筋籠
  synonyms: [rebar cage, steel cage]
  site: [鐵籠]
  definition: Bars and links assembled as a rigid unit to be lifted into a pile, wall panel or form.
  definitionZh: 預先紮成整體、吊入樁孔、牆段或模板的鋼筋骨架。
  related: [bored-pile, diaphragm-wall]
- en: mesh reinforcement
  zh: 鋼筋網
  synonyms: [fabric reinforcement, welded wire mesh, steel fabric, BRC mesh, wire mesh, BRC]
  zhSynonyms: [鋼絲網]
  site: [鐵網]
  mainland: [钢筋网片]
  definition: Sheets of steel wires welded in a grid, used in slabs, pavements and sprayed concrete.
  definitionZh: 以鋼線焊成方格的網片，用於樓板、路面及噴射混凝土。
  related: [ground-slab, shotcrete]
- en: concrete cover
  zh: 混凝土保護層
  synonyms: [cover, nominal cover, cover to reinforcement]
  zhSynonyms: [保護層, 鋼筋保護層]
  definition: The thickness of concrete over the outermost bar, which protects it from rust and fire.
  definitionZh: 最外層鋼筋外面的混凝土厚度，保護鋼筋免受銹蝕及火灼。
  related: [spacer, covermeter-survey, durability]
- en: lap
  zh: 搭接
  synonyms: [lap splice, lapping, lapped joint]
  zhSynonyms: [鋼筋搭接]
  site: [搭口]
  definition: An overlap of two bars through which force passes by bond with the concrete.
  definitionZh: 兩條鋼筋互相重疊，藉與混凝土的黏結傳力。
  related: [lap-length, coupler]
- en: lap length
  zh: 搭接長度
  definition: The overlap that two bars need to pass their force from one to the other.
  definitionZh: 兩條鋼筋互相傳力所需的重疊長度。
  related: [lap, anchorage-length]
- en: anchorage length
  zh: 錨固長度
  synonyms: [development length, bond length, embedment length]
  definition: The length of bar that must be embedded for it to reach its design force without pulling out.
  definitionZh: 鋼筋達到設計受力而不被拔出所需的埋入長度。
  related: [bond-stress, lap-length, hook]
- en: hook
  zh: 彎鈎
  synonyms: [bar hook]
  zhSynonyms: [彎鉤]
  definition: The bent end of a bar or link that improves its anchorage.
  definitionZh: 鋼筋或箍筋末端為加強錨固而屈曲的部分。
  related: [stirrup, anchorage-length]
- en: curtailment
  zh: 鋼筋截斷
  synonyms: [bar curtailment]
  definition: Stopping some bars short where the bending moment no longer needs them.
  definitionZh: 在彎矩減少而不再需要的位置終止部分鋼筋。
  related: [bending-moment-diagram, anchorage-length]
- en: bar spacing
  zh: 鋼筋間距
  synonyms: [bar pitch]
  definition: The distance between neighbouring bars, normally measured centre to centre.
  definitionZh: 相鄰鋼筋之間的距離，一般以中至中量度。
  related: [reinforcement, crack-width]
- en: reinforcement ratio
  zh: 配筋率
  synonyms: [steel ratio, steel percentage]
  zhSynonyms: [鋼筋比率]
  definition: The area of steel in a section as a percentage of the concrete area.
  definitionZh: 截面內鋼筋面積佔混凝土面積的百分比。
  related: [reinforcement, ductility]
- en: bar bending schedule
  zh: 鋼筋表
  abbreviations: [BBS]
  synonyms: [bending schedule, bar schedule]
  zhSynonyms: [屈鐵表]
  site: [鐵單]
  mainland: [钢筋下料单, 钢筋配料单]
  definition: A list giving the mark, size, shape, length and number of every bar to be cut and bent.
  definitionZh: 列明每款須剪裁及屈製鋼筋的編號、直徑、形狀、長度和數量的清單。
  related: [bar-mark, shape-code]
- en: bar mark
  zh: 鋼筋編號
  definition: The number that identifies a bar on the drawing, schedule and bundle tag.
  definitionZh: 在圖則、鋼筋表及標籤上識別某款鋼筋的號碼。
  related: [bar-bending-schedule, shape-code]
- en: shape code
  zh: 鋼筋形狀代號
  zhSynonyms: [形狀代碼]
  definition: A standard number denoting the bent shape of a bar.
  definitionZh: 表示鋼筋屈製形狀的標準號碼。
  related: [bar-bending-schedule, bar-mark]
- en: coupler
  zh: 鋼筋連接器
  synonyms: [rebar coupler, mechanical coupler, mechanical splice, threaded coupler]
  zhSynonyms: [螺絲帽, 機械連接器]
  mainland: [钢筋套筒, 直螺纹套筒]
  definition: A steel sleeve, usually threaded, that joins two reinforcing bars end to end instead of lapping them.
  definitionZh: 把兩條鋼筋首尾連接以代替搭接的鋼套筒，通常帶有螺紋。
  related: [lap, permanent-elongation-test, starter-bar]
- en: bond stress
  zh: 黏結應力
  synonyms: [bond]
  zhSynonyms: [握裹應力]
  definition: The shear stress along the surface between a bar and the concrete or grout round it.
  definitionZh: 鋼筋與周圍混凝土或灌漿接觸面上的剪應力。
  related: [anchorage-length, lap]
- en: crack width
  zh: 裂縫寬度
  zhSynonyms: [裂縫闊度]
  definition: The opening of a crack at the surface, limited in design for durability and watertightness.
  definitionZh: 裂縫在表面的張開程度，設計時為耐久及防水而加以限制。
  related: [crack, serviceability-limit-state]
- en: construction joint
  zh: 施工縫
  abbreviations: [CJ]
  synonyms: [day joint]
  zhSynonyms: [施工接縫, 建造接縫]
  site: [石屎口]
  definition: A planned, roughened face where one concrete pour stops and the next is bonded to it.
  definitionZh: 前後兩次澆築混凝土之間預先安排並經打花的接合面。
  related: [cold-joint, waterstop, starter-bar]
- en: movement joint
  zh: 伸縮縫
  abbreviations: [MJ]
  zhSynonyms: [變形縫, 活動接縫, 移動縫]
  mainland: [变形缝]
  definition: A deliberate gap that lets adjoining parts move with temperature, shrinkage or settlement; often loosely called an expansion joint.
  definitionZh: 讓相鄰部分隨溫度、收縮或沉降而移動的預留縫隙，是各類容許位移接縫的統稱。
  related: [expansion-joint, contraction-joint]
- en: expansion joint
  zh: 伸縮縫
  abbreviations: [EJ]
  zhSynonyms: [伸縮接縫]
  mainland: [胀缝]
  definition: A gap with compressible filler that lets a structure or pavement lengthen and shorten.
  definitionZh: 填有可壓縮物料、讓結構或路面伸長及縮短的縫隙。
  related: [movement-joint, coefficient-of-thermal-expansion]
- en: contraction joint
  zh: 收縮縫
  synonyms: [control joint]
  mainland: [缩缝]
  definition: A formed or sawn line of weakness where shrinking concrete is meant to crack.
  definitionZh: 預留或鋸出的弱面，引導混凝土收縮時在該處開裂。
  related: [shrinkage, dowel-bar]
- en: pour strip
  zh: 後澆帶
  synonyms: [late cast strip, shrinkage strip, closure strip]
  definition: A strip left open and concreted later, after the parts on each side have shrunk or settled.
  definitionZh: 暫時留空，待兩旁結構收縮或沉降後才澆築的條帶。
  related: [construction-joint, shrinkage]
- en: in-situ concrete
  zh: 現澆混凝土
  synonyms: [cast in situ, cast-in-place concrete]
  zhSynonyms: [現場澆築混凝土, 原位澆注混凝土]
  definition: Concrete poured into formwork in its final position.
  definitionZh: 在最終位置的模板內澆築的混凝土。
  related: [precast-concrete, concreting]
- en: precast concrete
  zh: 預製混凝土
  synonyms: [precast, precast unit, precast element]
  zhSynonyms: [預製件, 預製組件]
  site: [預製石屎]
  mainland: [预制构件, PC构件]
  definition: Concrete cast and cured in a mould elsewhere, then transported and installed.
  definitionZh: 在別處以模具澆製及養護，再運往現場安裝的混凝土。
  related: [in-situ-concrete, steam-curing]
- en: prestressed concrete
  zh: 預應力混凝土
  abbreviations: [PSC]
  synonyms: [prestressing]
  zhSynonyms: [預應力]
  definition: Concrete put into compression by tensioned steel so that it spans further with less cracking.
  definitionZh: 以張拉鋼材預先施加壓力的混凝土，可加大跨度並減少開裂。
  related: [pre-tensioning, post-tensioning, tendon]
- en: pre-tensioning
  zh: 先張法
  zhSynonyms: [先張預應力]
  definition: Prestressing in which strands are stretched before casting and released once the concrete has hardened.
  definitionZh: 先張拉鋼絞線再澆築，待混凝土硬化後放張的預應力方法。
  related: [post-tensioning, hollow-core-slab]
- en: post-tensioning
  zh: 後張法
  abbreviations: [PT]
  zhSynonyms: [後張預應力]
  definition: Prestressing in which tendons are jacked and anchored against concrete that has already hardened.
  definitionZh: 混凝土硬化後才以千斤頂張拉並錨定鋼筋束的預應力方法。
  related: [tendon, tendon-duct, prestressing-anchorage]
- en: tendon
  zh: 預應力鋼筋束
  synonyms: [prestressing tendon]
  zhSynonyms: [鋼筋束, 鋼腱]
  mainland: [预应力筋]
  definition: A wire, bar or group of strands tensioned to prestress concrete.
  definitionZh: 經張拉以對混凝土施加預應力的鋼絲、鋼棒或鋼絞線束。
  related: [prestressing-strand, tendon-duct]
- en: prestressing strand
  zh: 鋼絞線
  synonyms: [strand, seven-wire strand]
  zhSynonyms: [預應力鋼絞線]
  definition: High-strength steel wires, usually seven, twisted together for use in tendons.
  definitionZh: 通常由七根高強度鋼絲絞合而成、用作預應力鋼筋束的線材。
  related: [tendon, ground-anchor]
- en: tendon duct
  zh: 預應力套管
  synonyms: [prestressing duct]
  zhSynonyms: [預應力管道]
  mainland: [波纹管]
  definition: A tube cast into concrete to house a post-tensioning tendon, usually grouted after stressing.
  definitionZh: 預埋於混凝土內以容納後張鋼筋束的管道，通常於張拉後灌漿。
  related: [post-tensioning, grout]
- en: prestressing anchorage
  zh: 預應力錨具
  synonyms: [tendon anchorage]
  zhSynonyms: [錨具, 錨頭]
  definition: The plate and wedges that lock a stressed tendon and pass its force into the concrete.
  definitionZh: 鎖緊已張拉鋼筋束並把力傳入混凝土的承壓板及夾片。
  related: [tendon, post-tensioning]
- en: prestress loss
  zh: 預應力損失
  synonyms: [loss of prestress]
  definition: The drop in tendon force due to friction, anchorage slip, relaxation and shortening of the concrete.
  definitionZh: 因摩擦、錨具滑移、鋼材鬆弛及混凝土縮短而減少的鋼筋束拉力。
  related: [creep, shrinkage, tendon]
- en: hollow-core slab
  zh: 空心樓板
  synonyms: [hollow-core plank]
  zhSynonyms: [空心板]
  definition: A precast floor unit with lengthwise voids that reduce its weight.
  definitionZh: 設有縱向孔洞以減輕重量的預製樓板。
  related: [precast-concrete, structural-topping]
- en: structural topping
  zh: 結構面層
  synonyms: [concrete topping]
  mainland: [叠合层]
  definition: In-situ concrete cast over precast floor units so that the two act together.
  definitionZh: 澆築於預製樓板之上並與其共同受力的現澆混凝土層。
  related: [hollow-core-slab, precast-concrete]
- en: shear key
  zh: 剪力鍵
  zhSynonyms: [抗剪鍵, 剪力榫]
  definition: An interlocking recess or projection that stops a joint or wall base from sliding.
  definitionZh: 防止接縫或牆基滑動的凹槽或凸榫。
  related: [construction-joint, shear-force]
- en: post-installed reinforcement
  zh: 植筋
  synonyms: [drilled-in rebar, post-installed rebar]
  zhSynonyms: [後植鋼筋]
  site: [種鐵]
  definition: Bars bonded with resin or grout into holes drilled in hardened concrete.
  definitionZh: 以樹脂或灌漿固定於已硬化混凝土鑽孔內的鋼筋。
  related: [chemical-anchor, starter-bar, pull-out-test]
- en: concreting
  zh: 澆灌混凝土
  synonyms: [concrete pour, pouring, placing concrete, casting, pour]
  zhSynonyms: [澆築混凝土, 澆注混凝土, 灌注混凝土]
  site: [落石屎, 落石矢, 倒石屎]
  mainland: [混凝土浇筑]
  definition: Placing fresh concrete in formwork and compacting it.
  definitionZh: 把新拌混凝土倒入模板並加以震實的工序。
  related: [fresh-concrete, curing, construction-joint]
- en: waterstop
  zh: 止水帶
  synonyms: [water bar, water stop]
  zhSynonyms: [止水膠, 止水條]
  definition: A plastic, rubber or swelling strip cast across a concrete joint to block water.
  definitionZh: 埋於混凝土接縫內以阻止滲水的塑膠、橡膠或遇水膨脹條帶。
  related: [construction-joint, waterproof-concrete]
- en: structural steel
  zh: 結構鋼
  synonyms: [steel section]
  zhSynonyms: [結構鋼材]
  mainland: [型钢]
  definition: Steel sections and plates of specified strength made for load-bearing use.
  definitionZh: 具指定強度、用作承重的型鋼及鋼板。
  related: [steel-structure, steel-grade, universal-beam]
- en: steel structure
  zh: 鋼結構
  synonyms: [steelwork, structural steelwork, steel frame]
  zhSynonyms: [鋼架, 鋼鐵結構]
  definition: A structure made of steel members bolted or welded together.
  definitionZh: 以螺栓或焊接把鋼構件連接而成的結構。
  related: [structural-steel, steel-fabrication, steel-erection]
- en: universal beam
  zh: 通用鋼樑
  abbreviations: [UB]
  zhSynonyms: [工字鋼樑]
  site: [工字鐵]
  mainland: [H型钢]
  definition: A British rolled I-section, deeper than it is wide, meant mainly for bending.
  definitionZh: 高度大於闊度、主要用於受彎的英式熱軋工字形鋼材。
  related: [universal-column, i-beam]
- en: universal column
  zh: 通用鋼柱
  abbreviations: [UC]
  synonyms: [H-section]
  zhSynonyms: [H型鋼, 工字鋼柱]
  site: [工字鐵]
  definition: A British rolled H-section, about as wide as it is deep, meant mainly for axial load.
  definitionZh: 闊度與高度相若、主要用於承受軸向力的英式熱軋H形鋼材。
  related: [universal-beam, steel-h-pile]
- en: I-beam
  zh: 工字樑
  abbreviations: [RSJ]
  synonyms: [I-section, rolled steel joist, steel beam]
  zhSynonyms: [工字鋼, 鋼樑]
  site: [工字鐵, 工字]
  definition: A steel beam with two flanges joined by a web.
  definitionZh: 由腹板連接上下兩塊翼緣而成的鋼樑。
  related: [flange, web, universal-beam]
- en: steel channel
  zh: 槽鋼
  abbreviations: [PFC]
  synonyms: [channel section, C-channel, parallel flange channel]
  site: [槽鐵]
  definition: A steel section with a C-shaped profile.
  definitionZh: 截面呈C形的鋼材。
  related: [steel-angle, structural-steel]
- en: steel angle
  zh: 角鋼
  abbreviations: [RSA]
  synonyms: [angle iron, angle section, angle]
  site: [角鐵]
  definition: A steel section with an L-shaped profile, used for bracing, frames and cleats.
  definitionZh: 截面呈L形的鋼材，用作支撐、框架及連接件。
  related: [steel-channel, cleat]
- en: flat bar
  zh: 扁鋼
  synonyms: [steel flat]
  site: [扁鐵]
  definition: A solid steel bar of thin rectangular section, used for straps, railings and gratings.
  definitionZh: 截面呈扁長方形的實心鋼條，用作拉條、欄杆及格柵。
  related: [steel-plate, steel-angle]
- en: hollow section
  zh: 空心型鋼
  synonyms: [structural hollow section, steel tube]
  zhSynonyms: [空心鋼管]
  site: [鐵通]
  definition: A closed tubular steel section, efficient in compression and torsion.
  definitionZh: 截面封閉的管狀鋼材，抗壓及抗扭效能高。
  related: [rectangular-hollow-section, square-hollow-section, circular-hollow-section]
- en: rectangular hollow section
  zh: 矩形空心型鋼
  abbreviations: [RHS]
  site: [扁通]
  mainland: [矩形钢管]
  definition: A steel tube of rectangular cross-section.
  definitionZh: 截面為長方形的鋼管。
  related: [hollow-section, square-hollow-section]
- en: square hollow section
  zh: 方形空心型鋼
  abbreviations: [SHS]
  site: [方通]
  mainland: [方钢管, 方管]
  definition: A steel tube of square cross-section.
  definitionZh: 截面為正方形的鋼管。
  related: [hollow-section, rectangular-hollow-section]
- en: circular hollow section
  zh: 圓形空心型鋼
  abbreviations: [CHS]
  site: [圓通]
  mainland: [圆钢管]
  definition: A structural steel tube of round cross-section.
  definitionZh: 截面為圓形的結構鋼管。
  related: [hollow-section, concrete-filled-steel-tube]
- en: plate girder
  zh: 板樑
  zhSynonyms: [鋼板樑]
  mainland: [焊接钢板梁]
  definition: A deep steel beam welded up from plates where rolled sections are too small.
  definitionZh: 以鋼板焊合而成的深樑，用於熱軋型鋼不敷應用之處。
  related: [girder, stiffener]
- en: castellated beam
  zh: 蜂窩樑
  synonyms: [cellular beam]
  definition: A steel beam cut and rewelded to be deeper, with a row of openings in its web.
  definitionZh: 把鋼樑切開再焊合加高而成，腹板上有一排孔洞。
  related: [web, i-beam]
- en: cold-formed steel
  zh: 冷彎型鋼
  synonyms: [light gauge steel]
  zhSynonyms: [冷成型鋼]
  mainland: [冷弯薄壁型钢]
  definition: Light sections rolled or folded from thin steel sheet without heating.
  definitionZh: 以薄鋼板在常溫下輥壓或摺曲而成的輕型鋼材。
  related: [purlin, profiled-steel-decking]
- en: flange
  zh: 翼緣
  zhSynonyms: [翼板]
  definition: The top or bottom plate of a beam section, which resists most of the bending.
  definitionZh: 樑截面頂部或底部的板件，承擔大部分彎矩。
  related: [web, i-beam]
- en: web
  zh: 腹板
  definition: The part of a beam between its flanges, which resists most of the shear.
  definitionZh: 樑上下翼緣之間的板件，承擔大部分剪力。
  related: [flange, stiffener]
- en: stiffener
  zh: 加勁板
  synonyms: [web stiffener]
  zhSynonyms: [加勁肋, 加強板]
  definition: A plate welded to a web or other plate to stop it buckling or crushing.
  definitionZh: 焊於腹板或其他板件以防止屈曲或壓壞的鋼板。
  related: [web, plate-girder]
- en: base plate
  zh: 底板
  synonyms: [column base plate]
  zhSynonyms: [柱腳底板]
  mainland: [柱底板]
  definition: A steel plate under a column or post that spreads its load onto the support.
  definitionZh: 設於柱或支柱底部、把荷載分散至支承面的鋼板。
  related: [holding-down-bolt, non-shrink-grout]
- en: gusset plate
  zh: 節點板
  synonyms: [gusset]
  zhSynonyms: [角撐板]
  definition: A plate that joins several truss or bracing members where they meet.
  definitionZh: 在交會處連接多根桁架或支撐桿件的鋼板。
  related: [truss, bracing]
- en: end plate
  zh: 端板
  definition: A plate welded across the end of a beam so that it can be bolted to its support.
  definitionZh: 焊於樑端、供以螺栓連接支承構件的鋼板。
  related: [moment-connection, bolt]
- en: cleat
  zh: 連接角鋼
  synonyms: [angle cleat]
  site: [角碼]
  definition: A short angle that fixes one member to another.
  definitionZh: 把構件互相固定的短角鋼。
  related: [steel-angle, purlin]
- en: splice
  zh: 拼接
  synonyms: [splice joint, splice connection]
  zhSynonyms: [接駁]
  site: [駁口]
  definition: A joint that connects two lengths of a member end to end.
  definitionZh: 把兩段構件首尾連接的接頭。
  related: [butt-weld, high-strength-friction-grip-bolt]
- en: purlin
  zh: 檁條
  zhSynonyms: [桁條]
  definition: A light horizontal beam that spans between rafters and carries the roof covering.
  definitionZh: 跨於斜樑之間、承托屋面的輕型橫樑。
  related: [rafter, cold-formed-steel]
- en: rafter
  zh: 椽
  zhSynonyms: [椽子, 屋頂斜樑]
  definition: A sloping roof beam running from eaves to ridge.
  definitionZh: 由屋簷伸至屋脊的傾斜屋樑。
  related: [purlin, portal-frame]
- en: joist
  zh: 托樑
  zhSynonyms: [擱柵, 小樑]
  definition: One of a row of small parallel beams that directly support a floor or ceiling.
  definitionZh: 直接承托地板或天花的一排平行小樑之一。
  related: [secondary-beam, timber]
- en: chord
  zh: 弦桿
  synonyms: [top chord, bottom chord]
  zhSynonyms: [上弦, 下弦]
  definition: The top or bottom member of a truss.
  definitionZh: 桁架頂部或底部的桿件。
  related: [truss, strut]
- en: profiled steel decking
  zh: 壓型鋼板
  synonyms: [metal decking, steel deck]
  zhSynonyms: [鋼承板]
  mainland: [楼承板]
  definition: Ribbed steel sheet that serves as permanent formwork and bottom reinforcement for a slab.
  definitionZh: 用作樓板永久模板兼底部配筋的帶肋鋼板。
  related: [composite-slab, shear-stud]
- en: composite slab
  zh: 組合樓板
  zhSynonyms: [複合樓板]
  definition: A concrete slab cast on steel decking and acting together with it.
  definitionZh: 澆築於壓型鋼板之上並與其共同受力的混凝土樓板。
  related: [profiled-steel-decking, composite-construction]
- en: composite beam
  zh: 組合樑
  definition: A steel beam joined to the concrete slab above by shear studs so that the two bend as one.
  definitionZh: 以剪力釘與上方混凝土樓板連接、共同受彎的鋼樑。
  related: [shear-stud, composite-slab]
- en: shear stud
  zh: 剪力釘
  synonyms: [shear connector, headed stud]
  zhSynonyms: [抗剪栓釘]
  mainland: [栓钉]
  definition: A headed pin welded to steel to lock it to the surrounding concrete.
  definitionZh: 焊於鋼材上、使其與周圍混凝土連成一體的帶頭鋼釘。
  related: [composite-construction, composite-slab]
- en: concrete-filled steel tube
  zh: 鋼管混凝土
  abbreviations: [CFT, CFST]
  zhSynonyms: [鋼管混凝土柱]
  definition: A steel tube filled with concrete, giving a compact column of high capacity.
  definitionZh: 在鋼管內灌滿混凝土而成，可造出截面小而承載力高的柱。
  related: [composite-construction, circular-hollow-section]
- en: moment connection
  zh: 剛性連接
  synonyms: [rigid connection, rigid joint]
  zhSynonyms: [抗彎連接]
  mainland: [刚接]
  definition: A joint that passes bending moment as well as shear between members.
  definitionZh: 在構件之間同時傳遞彎矩及剪力的接頭。
  related: [moment-frame, end-plate]
- en: bolt
  zh: 螺栓
  site: [螺絲]
  definition: A headed, threaded fastener passed through holes and tightened with a nut.
  definitionZh: 穿過孔洞並以螺母上緊的帶頭螺紋緊固件。
  related: [nut, washer, high-strength-friction-grip-bolt]
- en: nut
  zh: 螺母
  zhSynonyms: [螺帽, 螺絲帽]
  site: [絲帽]
  definition: An internally threaded piece that screws onto a bolt to clamp a joint.
  definitionZh: 內有螺紋、旋於螺栓上以夾緊接頭的零件。
  related: [bolt, washer]
- en: washer
  zh: 墊圈
  zhSynonyms: [墊片, 華司]
  site: [介子, 戒指]
  definition: A flat ring under a nut or bolt head that spreads the clamping force.
  definitionZh: 墊於螺母或螺栓頭之下以分散夾緊力的環片。
  related: [bolt, nut]
- en: high-strength friction grip bolt
  zh: 高強度摩擦型螺栓
  abbreviations: [HSFG]
  synonyms: [HSFG bolt, preloaded bolt]
  zhSynonyms: [高強度螺栓]
  site: [高拉力螺絲]
  mainland: [摩擦型高强螺栓]
  definition: A bolt tightened to a set tension so that the joint carries shear by friction between the plates.
  definitionZh: 上緊至指定拉力、使接頭靠板間摩擦傳遞剪力的螺栓。
  related: [bolt, splice]
- en: holding-down bolt
  zh: 地腳螺栓
  synonyms: [HD bolt, foundation bolt]
  site: [地腳螺絲]
  definition: A bolt cast into concrete to secure a base plate.
  definitionZh: 預埋於混凝土內以固定底板的螺栓。
  related: [base-plate, anchor-bolt]
- en: anchor bolt
  zh: 錨栓
  synonyms: [drilled-in anchor, post-installed anchor]
  zhSynonyms: [錨固螺栓, 繫穩螺栓]
  definition: A fixing set into concrete or masonry to attach brackets, steelwork or equipment.
  definitionZh: 裝入混凝土或砌體以固定托架、鋼件或設備的緊固件。
  related: [chemical-anchor, expansion-anchor, pull-out-test]
- en: chemical anchor
  zh: 化學錨栓
  synonyms: [resin anchor, chemical bolt, bonded anchor]
  site: [化學螺絲, 藥水螺絲]
  definition: A threaded rod bonded into a cleaned drilled hole with resin.
  definitionZh: 以樹脂黏固於已清潔鑽孔內的螺桿。
  related: [anchor-bolt, expansion-anchor]
- en: expansion anchor
  zh: 膨脹錨栓
  synonyms: [expansion bolt, mechanical anchor]
  zhSynonyms: [膨脹螺栓, 膨脹螺絲]
  site: [拉爆, 拉爆螺絲, 爆炸螺絲]
  definition: An anchor whose sleeve spreads against the side of a drilled hole as it is tightened.
  definitionZh: 上緊時套筒撐開並抵緊孔壁的錨栓。
  related: [anchor-bolt, chemical-anchor]
- en: cast-in channel
  zh: 預埋槽
  synonyms: [anchor channel]
  zhSynonyms: [預埋槽鋼]
  mainland: [槽式预埋件]
  definition: A slotted steel rail cast into concrete to take adjustable bolts, often for curtain walls.
  definitionZh: 預埋於混凝土內、供可調位螺栓固定的鋼槽，常用於幕牆。
  related: [anchor-bolt, bracket]
- en: welding
  zh: 焊接
  synonyms: [weld]
  zhSynonyms: [銲接]
  site: [燒焊]
  definition: Joining metal parts by melting them together, usually with added filler metal.
  definitionZh: 把金屬件熔合連接的工序，通常加入填充金屬。
  related: [fillet-weld, butt-weld, welding-procedure-specification]
- en: fillet weld
  zh: 角焊縫
  abbreviations: [FW]
  zhSynonyms: [角焊, 填角焊]
  definition: A weld of triangular section in the corner between two surfaces.
  definitionZh: 位於兩個面夾角處、截面呈三角形的焊縫。
  related: [butt-weld, throat-thickness]
- en: butt weld
  zh: 對接焊縫
  abbreviations: [FPBW, BW]
  synonyms: [full penetration butt weld, groove weld]
  zhSynonyms: [對焊, 對接焊]
  mainland: [坡口焊]
  definition: A weld that fills the prepared gap between two parts, fusing all or part of their thickness.
  definitionZh: 填滿兩個部件之間坡口、熔透全部或部分厚度的焊縫。
  related: [fillet-weld, ultrasonic-testing]
- en: welding electrode
  zh: 焊條
  synonyms: [welding rod]
  zhSynonyms: [電焊條]
  site: [焊枝, 焊支]
  definition: A flux-coated metal rod that carries the arc and melts to fill the joint in manual arc welding.
  definitionZh: 手工電弧焊中用以引弧並熔化填充接縫、外塗藥皮的金屬條。
  related: [welding, electrode-holder]
- en: tack weld
  zh: 定位焊
  synonyms: [tack welding]
  site: [點焊]
  definition: A short weld that holds parts in alignment until the final weld is made.
  definitionZh: 在正式焊接前把部件暫時固定就位的短焊縫。
  related: [welding, steel-fabrication]
- en: throat thickness
  zh: 焊喉厚度
  synonyms: [weld throat]
  mainland: [焊缝计算厚度]
  definition: The shortest distance from the root to the face of a weld, which sets its strength.
  definitionZh: 焊縫根部至表面的最短距離，決定焊縫強度。
  related: [fillet-weld, welding]
- en: edge distance
  zh: 邊距
  definition: The distance from the centre of a bolt or anchor to the nearest edge of the steel or concrete.
  definitionZh: 螺栓或錨栓中心至鋼材或混凝土最近邊緣的距離。
  related: [bolt, anchor-bolt]
- en: slotted hole
  zh: 長圓孔
  zhSynonyms: [槽孔]
  mainland: [腰形孔]
  definition: An elongated bolt hole that allows adjustment or movement in one direction.
  definitionZh: 容許沿一個方向調位或移動的長形螺栓孔。
  related: [bolt, washer]
- en: shim
  zh: 墊片
  synonyms: [packing plate, shim plate]
  zhSynonyms: [填隙片, 墊板]
  site: [攝片]
  definition: A thin plate inserted to fill a gap or adjust a level.
  definitionZh: 用以填補空隙或調校水平的薄片。
  related: [base-plate, steel-erection]
- en: steel fabrication
  zh: 鋼結構製造
  synonyms: [fabrication]
  zhSynonyms: [鋼構件製作]
  mainland: [钢结构加工]
  definition: Cutting, drilling and welding steel into finished members in a workshop.
  definitionZh: 在工場把鋼材切割、鑽孔及焊接成構件的工序。
  related: [steel-erection, welding]
- en: steel erection
  zh: 鋼結構架設
  synonyms: [erection of steelwork]
  zhSynonyms: [鋼結構安裝]
  mainland: [钢结构吊装]
  definition: Lifting, aligning and connecting steel members on site.
  definitionZh: 在地盤吊起、校正及連接鋼構件的工序。
  related: [steel-fabrication, bracing]
- en: chequer plate
  zh: 花紋鋼板
  synonyms: [checker plate, chequered plate]
  site: [花鐵板]
  definition: Steel plate with a raised non-slip pattern, used for platforms and covers.
  definitionZh: 表面有凸起防滑花紋的鋼板，用作平台及蓋板。
  related: [steel-plate, galvanising]
- en: bracket
  zh: 托架
  synonyms: [support bracket]
  zhSynonyms: [支架]
  site: [碼仔]
  definition: A fitting that projects from a wall or member to support something.
  definitionZh: 從牆或構件伸出以承托物件的配件。
  related: [anchor-bolt, cantilever]
- en: threaded rod
  zh: 螺紋桿
  synonyms: [studding, threaded bar]
  zhSynonyms: [螺桿]
  site: [牙條, 絲桿]
  mainland: [丝杆, 通丝]
  definition: A steel rod threaded along its whole length, used for hangers and anchors.
  definitionZh: 全長刻有螺紋的鋼桿，用作吊桿及錨栓。
  related: [hanger, chemical-anchor]
- en: structural appraisal
  zh: 結構評估
  synonyms: [structural assessment]
  mainland: [结构鉴定]
  definition: Inspection, testing and calculation to judge whether an existing structure is adequate for its use.
  definitionZh: 透過檢查、測試及計算，判斷現有結構是否足以應付其用途。
  related: [load-carrying-capacity, structural-strengthening]
- en: structural strengthening
  zh: 結構加固
  synonyms: [strengthening]
  zhSynonyms: [加固工程, 結構鞏固]
  definition: Work that raises the capacity of an existing structure, such as adding steel, concrete or fibre sheets.
  definitionZh: 提高現有結構承載能力的工程，例如加裝鋼材、混凝土或纖維布。
  related: [jacketing, carbon-fibre-reinforced-polymer]
- en: structural defect
  zh: 結構缺陷
  zhSynonyms: [結構欠妥之處, 結構損毀]
  definition: A fault that reduces the strength or durability of a load-bearing member.
  definitionZh: 削弱承重構件強度或耐久性的毛病。
  related: [crack, spalling, structural-appraisal]
- en: crack
  zh: 裂縫
  synonyms: [cracking]
  zhSynonyms: [裂紋, 裂痕]
  site: [爆裂]
  definition: A split in concrete, masonry or finishes caused by load, movement, shrinkage or rusting steel.
  definitionZh: 混凝土、砌體或飾面因荷載、移動、收縮或鋼筋銹蝕而出現的縫隙。
  related: [crack-width, tell-tale, concrete-repair]
- en: hairline crack
  zh: 髮絲裂縫
  zhSynonyms: [髮絲裂紋, 微細裂縫]
  definition: A barely visible crack, usually from shrinkage and seldom a structural concern.
  definitionZh: 僅僅可見的幼細裂縫，多由收縮引起，一般不影響結構安全。
  related: [crack, crack-width, crazing]
- en: spalling
  zh: 混凝土剝落
  synonyms: [concrete spalling, spalled concrete]
  zhSynonyms: [剝落]
  site: [石屎剝落, 爆石屎]
  definition: Concrete breaking away from a surface, usually pushed off by rusting reinforcement.
  definitionZh: 混凝土從表面脫落，多因鋼筋銹蝕膨脹所致。
  related: [corrosion, carbonation, concrete-repair]
- en: exposed reinforcement
  zh: 鋼筋外露
  synonyms: [exposed rebar]
  site: [露鐵]
  mainland: [露筋]
  definition: Bars left visible by spalling, honeycombing or lack of cover, and so open to corrosion.
  definitionZh: 鋼筋因混凝土剝落、蜂窩或保護層不足而露出，容易銹蝕。
  related: [spalling, concrete-cover, corrosion]
- en: concrete repair
  zh: 混凝土修葺
  synonyms: [patch repair]
  zhSynonyms: [混凝土修補]
  site: [補石屎, 執石屎]
  definition: Cutting out unsound concrete, treating or replacing the bars and reinstating the section.
  definitionZh: 鑿除鬆脫混凝土、處理或更換鋼筋，再把截面修復的工序。
  related: [spalling, repair-mortar]
- en: crack injection
  zh: 裂縫灌漿
  synonyms: [epoxy injection]
  site: [打針]
  mainland: [裂缝注浆]
  definition: Pumping resin into a crack to bond it or seal it against water.
  definitionZh: 把樹脂壓入裂縫，使其重新黏合或止水。
  related: [crack, epoxy-resin, polyurethane-injection]
- en: jacketing
  zh: 外包加固
  synonyms: [concrete jacketing, steel jacketing]
  mainland: [增大截面加固, 外包钢加固]
  definition: Strengthening a column or beam by encasing it in new concrete or steel.
  definitionZh: 以新混凝土或鋼材包裹柱或樑的加固方法。
  related: [structural-strengthening, column]
- en: force
  zh: 力
  definition: A push or a pull on a structure, measured in kilonewtons.
  definitionZh: 作用於結構的推力或拉力，以千牛頓為單位。
  related: [load, shear-force, stress]
- en: joint
  zh: 接縫
  zhSynonyms: [接口, 接頭]
  site: [駁口]
  definition: The place where two members, pours or pipes meet.
  definitionZh: 兩個構件、兩次澆灌或兩段喉管相接之處。
  related: [construction-joint, movement-joint]
- en: connection
  zh: 連接
  zhSynonyms: [接駁, 節點]
  definition: The bolts, welds or bars that join structural members and pass force between them.
  definitionZh: 把結構構件接合並傳遞力的螺栓、焊縫或鋼筋。
  related: [joint, bolt, welding]
- en: anchor
  zh: 錨
  zhSynonyms: [錨固件]
  definition: A device that fixes something into concrete, rock or soil so that it resists being pulled out.
  definitionZh: 把物件固定於混凝土、岩石或泥土中以抵抗拔出的裝置。
  related: [anchor-bolt, chemical-anchor, expansion-anchor]
- en: support
  zh: 支承
  zhSynonyms: [支座, 承托]
  definition: A wall, column or bearing that holds a member up and takes its reaction.
  definitionZh: 承托構件並承受其反力的牆、柱或支座。
  related: [bearing, span, beam]
- en: bending
  zh: 彎曲
  synonyms: [flexure]
  zhSynonyms: [撓曲]
  definition: The curving of a member under load, which stretches one face and compresses the other.
  definitionZh: 構件受荷載而變彎，一面受拉，另一面受壓。
  related: [bending-moment, bending-moment-diagram, deflection]
- en: vibration
  zh: 震動
  zhSynonyms: [振動]
  definition: Rapid to-and-fro movement of the ground or a structure, caused by piling, blasting, plant or traffic.
  definitionZh: 打樁、爆破、機械或交通引致地面或結構快速往復移動。
  related: [vibration-isolator, vibration-monitoring, hand-arm-vibration]
- en: collapse
  zh: 倒塌
  zhSynonyms: [坍塌]
  site: [冧]
  definition: The sudden falling down of a structure, a scaffold or the side of an excavation.
  definitionZh: 構築物、棚架或挖掘面突然塌下。
  related: [trench-collapse, progressive-collapse, scaffold-collapse]
- en: failure
  zh: 破壞
  zhSynonyms: [失效]
  definition: The state in which a member, a material or a slope can no longer carry its load.
  definitionZh: 構件、物料或斜坡不能再承受荷載的狀態。
  related: [collapse, factor-of-safety, crack]
- en: limit state
  zh: 極限狀態
  definition: A condition beyond which a structure is no longer safe or no longer fit for use.
  definitionZh: 結構一旦超越便不再安全或不再適合使用的狀態。
  related: [serviceability-limit-state, limit-state-design, ultimate-limit-state]
- en: opening
  zh: 孔洞
  zhSynonyms: [開口, 洞口]
  definition: A gap formed in a wall or a slab for a door, a window or services.
  definitionZh: 在牆或樓板預留給門、窗或喉管的空位。
  related: [lintel, slab, wall]
- en: friction
  zh: 摩擦力
  zhSynonyms: [摩擦]
  definition: The resistance to sliding between two surfaces in contact.
  definitionZh: 兩個接觸面之間抵抗滑動的力。
  related: [shaft-friction, friction-pile]
